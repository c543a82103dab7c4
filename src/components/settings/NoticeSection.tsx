import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconParagraph, type IconParagraphProps } from '@/components/ui/IconParagraph';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/metrics';

interface NoticeSectionProps {
  title: string;
  paragraphs: IconParagraphProps[];
}

export function NoticeSection({ title, paragraphs }: NoticeSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card style={{ gap: spacing.lg }}>
        {paragraphs.map((paragraph) => (
          <IconParagraph key={paragraph.title} {...paragraph} />
        ))}
      </Card>
    </>
  );
}

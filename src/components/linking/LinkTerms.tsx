import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconParagraph, type IconParagraphProps } from '@/components/ui/IconParagraph';
import { spacing } from '@/theme/metrics';

type LinkSide = 'organizer' | 'relative';

const TERMS: Record<LinkSide, IconParagraphProps[]> = {
  organizer: [
    {
      icon: 'people-outline',
      title: 'What you share',
      text: 'You can both see and change their profile, logs, results and questions for the doctor.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'What stays private',
      text: 'Your own data, other family members, coach chats and page images.',
    },
    {
      icon: 'exit-outline',
      title: 'Either of you can unlink',
      text: 'You each keep a copy. If they delete their account while linked, what they added goes with it.',
    },
  ],
  relative: [
    {
      icon: 'people-outline',
      title: 'What you share',
      text: 'You can both see and change your profile, logs, results and questions for the doctor.',
    },
    {
      icon: 'lock-closed-outline',
      title: 'What stays private',
      text: 'Your coach chats, page images and anyone else you add.',
    },
    {
      icon: 'exit-outline',
      title: 'Either of you can unlink',
      text: 'You each keep a copy of what was shared, and nothing new is shared after that.',
    },
  ],
};

export function LinkTerms({ side }: { side: LinkSide }): ReactElement {
  return (
    <Card style={{ gap: spacing.lg }}>
      {TERMS[side].map((term) => (
        <IconParagraph key={term.title} {...term} />
      ))}
    </Card>
  );
}

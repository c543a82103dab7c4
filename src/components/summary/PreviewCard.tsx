import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface PreviewCardProps {
  icon: IconName;
  title: string;
  rows?: { label: string; text: string }[];
  note: string;
  action: { label: string; onPress: () => void } | false;
}

export function PreviewCard({ icon, title, rows = [], note, action }: PreviewCardProps): ReactElement {
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={icon} />
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      {rows.map(({ label, text }, index) => (
        <DetailRow key={index} label={label} value={text} />
      ))}
      <Text variant="caption" color="secondary">
        {note}
      </Text>
      {action && <Button {...action} variant="secondary" size="small" />}
    </Card>
  );
}

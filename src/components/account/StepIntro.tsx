import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface StepIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function StepIntro({ icon, tone, title, message }: StepIntroProps): ReactElement {
  return (
    <Column gap={6} style={{ padding: spacing.md }}>
      <Column align="center" style={{ marginBottom: spacing.sm }}>
        <IconTile icon={icon} tone={tone} size={60} />
      </Column>
      <Text role="heading" variant="cardTitle" align="center">
        {title}
      </Text>
      <Text variant="subhead" color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

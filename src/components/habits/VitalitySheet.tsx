import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { VitalityPart } from '@/domain/habits/vitality';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { HABIT_ICONS } from './habitIcons';
import { explainPart, formatPartLabel, formatPartPoints } from './vitalityText';

interface VitalitySheetProps {
  memberName: string;
  parts: VitalityPart[];
  onClose: () => void;
}

export function VitalitySheet({ memberName, parts, onClose }: VitalitySheetProps): ReactElement {
  const units = useBodyUnits();
  return (
    <Sheet title="How the score is earned" subtitle={memberName} onClose={onClose}>
      <Column gap={spacing.lg}>
        {parts.map((part) => (
          <Column key={part.name} gap={6}>
            <Row justify="space-between" isWrapping>
              <Row>
                <Icon name={HABIT_ICONS[part.name]} fill={dataColors[part.name]} size={18} />
                <Text variant="bodyStrong">{formatPartLabel(part)}</Text>
              </Row>
              <Text variant="subheadStrong">{formatPartPoints(part)}</Text>
            </Row>
            <ProgressBar label={formatPartLabel(part)} fraction={part.goalRatio} color={dataColors[part.name]} />
            <Text variant="subhead" color="secondary">
              {explainPart(part, units)}
            </Text>
          </Column>
        ))}
        <Text variant="caption" color="secondary">
          Averages cover the logged days among the last 7. Goals can be changed in the profile. When a habit has no
          goal, the other parts are scaled to 100.
        </Text>
      </Column>
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { PressableCard } from '@/components/ui/PressableCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { hasAnyGoal, type Goals } from '@/domain/habits/goals';
import { computeVitalityParts, type Vitality } from '@/domain/habits/vitality';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { VitalitySheet } from './VitalitySheet';
import { formatPartLabel, formatPartPoints } from './vitalityText';

const MAX_RING_SIZE = 132;
const RING_WIDTH_RATIO = 0.34;
// With less room, the parts wrap below the ring.
const MIN_PARTS_WIDTH = 120;

interface VitalityCardProps {
  memberName: string;
  vitality: Vitality | null;
  goals: Goals;
}

function RingCaption(): ReactElement {
  return (
    <Row gap={2}>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        Vitality
      </Text>
      <Icon name="information-circle-outline" color="secondary" size={14} />
    </Row>
  );
}

export function VitalityCard({ memberName, vitality, goals }: VitalityCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(width * RING_WIDTH_RATIO));
  if (!hasAnyGoal(goals)) {
    return (
      <Card>
        <IconParagraph
          icon="happy-outline"
          title="The Vitality Score starts at age 1"
          text="Babies have no daily goals here. You can still log sleep and weight to follow them over time."
        />
      </Card>
    );
  }

  const parts = vitality?.parts ?? computeVitalityParts([], 0, goals);
  const partLabels = parts.map((part) => `${formatPartLabel(part)}, ${formatPartPoints(part)} points`).join('. ');
  const summary = vitality ? `Vitality Score ${vitality.score}. ${partLabels}` : 'No Vitality Score yet';
  return (
    <>
      <PressableCard label={`${summary}. How the score is earned`} onPress={() => setIsSheetOpen(true)}>
        <Row gap={spacing.lg} justify="center" isWrapping>
          <ScoreRing score={vitality?.score ?? null} size={ringSize} caption={<RingCaption />} />
          <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_PARTS_WIDTH * fontScale }}>
            {parts.map((part) => (
              <Column key={part.name} gap={2}>
                <Row gap={spacing.xs} justify="space-between" isWrapping>
                  <Text variant="caption">{formatPartLabel(part)}</Text>
                  <Text variant="caption" color="secondary">
                    {formatPartPoints(part)}
                  </Text>
                </Row>
                <ProgressBar label={formatPartLabel(part)} fraction={part.goalRatio} color={dataColors[part.name]} />
              </Column>
            ))}
          </Column>
        </Row>
      </PressableCard>
      {isSheetOpen && <VitalitySheet memberName={memberName} parts={parts} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

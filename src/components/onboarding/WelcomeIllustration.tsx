import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RangeBar } from '@/components/charts/RangeBar';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatFixed, formatSigned } from '@/format/numbers';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const CARDS_WIDTH = 350;
const CARDS_HEIGHT = 280;

/** Two example cards, scaled down to fit the space that the welcome text leaves. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const [panelSize, setPanelSize] = useState({ width: CARDS_WIDTH, height: CARDS_HEIGHT });
  const [cardsHeight, setCardsHeight] = useState(CARDS_HEIGHT);
  const scale = Math.min(1, panelSize.width / CARDS_WIDTH, panelSize.height / Math.max(cardsHeight, 1));

  return (
    <View
      accessible
      role="img"
      aria-label="An example of a graded result and a family member’s card"
      onLayout={(event) => setPanelSize(event.nativeEvent.layout)}
      style={styles.panel}
    >
      <View
        aria-hidden
        onLayout={(event) => setCardsHeight(event.nativeEvent.layout.height)}
        style={[styles.cards, { transform: [{ scale }] }]}
      >
        <Card style={styles.resultCard}>
          <Row align="baseline" gap={spacing.xs}>
            <ExampleTitle title="Fasting glucose" subtitle="Within range" />
            <Text variant="value">{formatFixed(5.2, 1)}</Text>
            <Text variant="caption" color="secondary">
              mmol/L
            </Text>
          </Row>
          <RangeBar value={5.2} low={3.9} high={6.1} grade="normal" />
        </Card>
        <Card style={styles.memberCard}>
          <Row gap={spacing.md}>
            <Avatar member={{ name: 'Mum', color: 'pink' }} size={42} />
            <ExampleTitle title="Mum" subtitle={`Biological age ${formatSigned(-3.1)} yrs`} />
            <ScoreRing score={88} size={48} />
          </Row>
          <Row gap={6}>
            <Badge label="All in range" tone="normal" />
            <Badge label="Logged today" tone="normal" icon="checkmark" />
          </Row>
        </Card>
      </View>
    </View>
  );
}

function ExampleTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <Column gap={0} isFlexible>
      <Text variant="subheadStrong">{title}</Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.tones.normal.tint,
    overflow: 'hidden',
  },
  cards: { position: 'absolute', width: CARDS_WIDTH, gap: spacing.xl, padding: spacing.xl },
  resultCard: { padding: 14, gap: spacing.sm, transform: [{ rotate: '-3deg' }] },
  memberCard: { padding: 14, gap: spacing.sm, transform: [{ rotate: '2deg' }] },
}));

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Vitality } from '@/domain/habits/vitality';
import { spacing } from '@/theme/metrics';

import { ScoreChangeBadge } from './ScoreChangeBadge';
import { formatStreak } from './vitalityText';

const MAX_EXPANDED_FONT_SCALE = 1.5;

interface LogFooterProps {
  hasScore: boolean;
  savedVitality: Vitality | null;
  /** The score with the form's values. Null while they are invalid or blank. */
  previewVitality: Vitality | null;
  error: string | null;
  onSave: () => Promise<void>;
}

export function LogFooter({ hasScore, savedVitality, previewVitality, error, onSave }: LogFooterProps): ReactElement {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { fontScale } = useWindowDimensions();
  // A single row leaves room for the fields on a small screen.
  const isCompact = isKeyboardVisible || fontScale > MAX_EXPANDED_FONT_SCALE;
  const scoreChange = previewVitality && savedVitality ? previewVitality.score - savedVitality.score : 0;
  const ring = <ScoreRing score={previewVitality?.score ?? null} size={52} />;

  return (
    <>
      {hasScore && !isCompact && (
        <Row gap={spacing.md}>
          {ring}
          <Column gap={0} isFlexible>
            <Text variant="subheadStrong">Vitality with this log</Text>
            <Text variant="caption" color="secondary">
              {previewVitality ? formatStreak(previewVitality.streakDayCount) : 'Based on the last 7 days'}
            </Text>
          </Column>
          <ScoreChangeBadge change={scoreChange} />
        </Row>
      )}
      <FieldMessage error={error} />
      <Row gap={spacing.md}>
        {hasScore && isCompact && ring}
        <Button label="Save log" onPress={onSave} style={styles.button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

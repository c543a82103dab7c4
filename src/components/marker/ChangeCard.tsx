import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countChanges, type ChangeKind } from '@/domain/lab/change';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { formatNumber } from '@/format/numbers';
import { formatCount } from '@/format/text';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { CHANGE_LABELS, CHANGE_TONES, describeChangePeriod } from './markerText';

const COUNTED_KINDS: ChangeKind[] = ['further_out', 'improved', 'steady', 'new'];

interface ChangeCardProps {
  markers: TrackedMarker[];
  selectedKind?: ChangeKind | null;
  /** Makes each count above zero a toggle. */
  onSelect?: (kind: ChangeKind | null) => void;
}

/** Counts how `markers` changed. Renders nothing when none of them has an earlier result. */
export function ChangeCard({ markers, selectedKind, onSelect }: ChangeCardProps): ReactNode {
  const styles = useStyles();
  const period = describeChangePeriod(markers);
  if (!period) return null;
  const counts = countChanges(markers.map(({ change }) => change));

  function renderCount(kind: ChangeKind): ReactElement {
    const count = counts[kind];
    const isSelected = kind === selectedKind;
    const label = `${count} ${CHANGE_LABELS[kind].toLowerCase()}`;
    const content = (
      <>
        <Text variant="title" color={count === 0 ? 'secondary' : CHANGE_TONES[kind]}>
          {formatNumber(count)}
        </Text>
        <Text variant="caption" color={isSelected ? 'text' : 'secondary'}>
          {CHANGE_LABELS[kind]}
        </Text>
      </>
    );
    return onSelect && count > 0 ? (
      <Touchable
        key={kind}
        role="checkbox"
        label={label}
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? null : kind)}
        style={[styles.count, isSelected && styles.selectedCount]}
      >
        {content}
      </Touchable>
    ) : (
      <View key={kind} accessible aria-label={label} style={styles.count}>
        {content}
      </View>
    );
  }

  return (
    <Card>
      <Text role="heading" variant="overline" color="secondary">
        {period}
      </Text>
      <Row gap={0} isWrapping style={styles.counts}>
        {COUNTED_KINDS.map(renderCount)}
      </Row>
      {counts.not_comparable > 0 && (
        <Text variant="caption" color="secondary">
          {formatCount(counts.not_comparable, 'result')} could not be compared.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counts: { marginHorizontal: -spacing.sm, marginVertical: -6 },
  count: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  selectedCount: { backgroundColor: colors.track },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Divider } from './Divider';
import type { SegmentPosition } from './segments';

interface ListSegmentProps extends SegmentPosition {
  children: ReactNode;
}

/** Draws one row's part of a card, so that the rows of a virtualised list look like a ListGroup. */
export function ListSegment({ isFirst, isLast, children }: ListSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

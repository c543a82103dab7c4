import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

type ColumnProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap = spacing.sm, align, isFlexible, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap, alignItems: align }, isFlexible && { flex: 1 }, style]} />;
}

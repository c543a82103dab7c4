import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

type RowProps = ViewProps & {
  gap?: number;
  /** The gap between wrapped lines. Defaults to `gap`. */
  rowGap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
};

export function Row({
  gap = spacing.sm,
  rowGap = gap,
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}: RowProps): ReactElement {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', columnGap: gap, rowGap, alignItems: align, justifyContent: justify, flexWrap },
        style,
      ]}
    />
  );
}

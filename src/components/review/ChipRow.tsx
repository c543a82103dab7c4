import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

/** Wraps chips under the field that they fill in. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: MIN_TARGET_SIZE,
    // A chip's 44-point target already leaves space above and below it.
    marginVertical: -5,
  },
});

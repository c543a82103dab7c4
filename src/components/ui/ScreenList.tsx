import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Column } from './Column';
import { type ScreenScrollProps, ScreenScrollView } from './ScreenScrollView';

export type ScreenListOptions<Item> = Omit<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'renderScrollComponent' | 'onScroll'
> & {
  header?: ReactNode;
  ref?: Ref<FlatList<Item>>;
};

/** The virtualised form of ScreenScrollView. */
export function ScreenList<Item>({
  header,
  bottomInset,
  footerHeight,
  contentContainerStyle,
  ...props
}: ScreenScrollProps & ScreenListOptions<Item>): ReactElement {
  return (
    <FlatList
      {...props}
      ListHeaderComponent={
        header ? (
          <Column gap={spacing.md} style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      contentContainerStyle={[styles.content, contentContainerStyle]}
      renderScrollComponent={(scrollProps) => (
        <ScreenScrollView {...scrollProps} bottomInset={bottomInset} footerHeight={footerHeight} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // FlatList does not count a flex gap in its item offsets.
  content: { gap: 0 },
  header: { paddingBottom: spacing.md },
});

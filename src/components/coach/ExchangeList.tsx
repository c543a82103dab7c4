import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatRelativeDate } from '@/format/dates';
import { useToday } from '@/hooks/useToday';
import type { Exchange } from '@/storage/queries/exchanges';
import { spacing } from '@/theme/metrics';

import { ExchangeItem } from './ExchangeItem';
import { useLatestExchangeScroll } from './useLatestExchangeScroll';

interface ExchangeListProps {
  /** Newest first. */
  exchanges: Exchange[];
  /** Shown under the latest exchange. */
  footer: ReactNode;
  onOldestReached: () => void;
}

export function ExchangeList({ exchanges, footer, onOldestReached }: ExchangeListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlatList<Exchange>>(null);
  const { updateHeights, stopFollowing } = useLatestExchangeScroll(listRef, exchanges[0]?.id);

  function renderExchange({ item, index }: { item: Exchange; index: number }): ReactElement {
    return (
      <View style={styles.item}>
        {item.date !== (exchanges[index + 1]?.date ?? today) && (
          <Text variant="caption" color="secondary" align="center">
            {formatRelativeDate(item.date, today)}
          </Text>
        )}
        <ExchangeItem
          exchange={item}
          isLatest={index === 0}
          onReplyLayout={({ y, height }) => index === 0 && updateHeights({ question: y, reply: height })}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      // Android cannot select the text of a row that clipping has detached.
      removeClippedSubviews={false}
      data={exchanges}
      renderItem={renderExchange}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => updateHeights({ footer: nativeEvent.layout.height })}>{footer}</View>
      }
      ListHeaderComponentStyle={styles.footer}
      initialNumToRender={4}
      onEndReached={onOldestReached}
      onLayout={({ nativeEvent }) => updateHeights({ list: nativeEvent.layout.height })}
      onScrollBeginDrag={stopFollowing}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  item: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatRelativeDate } from '@/format/dates';
import { useToday } from '@/hooks/useToday';
import type { Exchange } from '@/storage/queries/coach';
import { spacing } from '@/theme/metrics';

import { ExchangeItem } from './ExchangeItem';

interface ExchangeListProps {
  /** Newest first. */
  exchanges: Exchange[];
  onOldestReached: () => void;
}

export function ExchangeList({ exchanges, onOldestReached }: ExchangeListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlatList<Exchange>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [replyHeight, setReplyHeight] = useState(0);
  const latestId = exchanges[0]?.id;

  // An inverted list rests at the end of the latest reply. A reply taller than the list is shown from its start.
  useEffect(() => {
    if (listHeight > 0)
      listRef.current?.scrollToOffset({
        offset: Math.max(0, replyHeight + 2 * spacing.sm - listHeight),
        animated: false,
      });
  }, [latestId, listHeight, replyHeight]);

  function renderExchange({ item, index }: { item: Exchange; index: number }): ReactElement {
    const previous = exchanges[index + 1];
    return (
      <View style={styles.item}>
        {item.date !== (previous?.date ?? today) && (
          <Text variant="caption" color="secondary" align="center">
            {formatRelativeDate(item.date, today)}
          </Text>
        )}
        <ExchangeItem
          exchange={item}
          isLatest={index === 0}
          onReplyLayout={(height) => index === 0 && setReplyHeight(height)}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={exchanges}
      renderItem={renderExchange}
      initialNumToRender={4}
      onEndReached={onOldestReached}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  item: { gap: spacing.md, paddingVertical: spacing.sm },
});

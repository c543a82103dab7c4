import type { ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import type { Exchange } from '@/storage/queries/exchanges';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ContextChip } from './ContextChip';
import { MESSAGE_TEXT_STYLE } from './MessageText';
import { ReplyBubble } from './ReplyBubble';
import { UnansweredBubble } from './UnansweredBubble';

interface ExchangeItemProps {
  exchange: Exchange;
  isLatest: boolean;
  onReplyLayout: (layout: LayoutRectangle) => void;
}

function getChipTitle({ reply }: Exchange): string {
  if (!reply) return 'Goes with this question';
  return reply.source === 'model' ? 'Sent with this question' : 'Used on this phone';
}

export function ExchangeItem({ exchange, isLatest, onReplyLayout }: ExchangeItemProps): ReactElement {
  const styles = useStyles();
  const { questionText, contextSummary, reply, unanswered } = exchange;
  return (
    <Column>
      <View style={styles.question}>
        <Text selectable color="onAccent" style={MESSAGE_TEXT_STYLE}>
          {questionText}
        </Text>
      </View>
      {contextSummary !== '' && (
        <ContextChip title={getChipTitle(exchange)} summary={contextSummary} isExpandedByDefault={isLatest} />
      )}
      <View onLayout={({ nativeEvent }) => onReplyLayout(nativeEvent.layout)}>
        {reply && <ReplyBubble reply={reply} />}
        {unanswered && <UnansweredBubble question={unanswered} />}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
}));

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { removeEmphasis, SAFETY_LINE } from '@/domain/coach/messageText';
import type { ChatMessage } from '@/domain/records';
import { spacing } from '@/theme/metrics';

import { CoachBubble } from './CoachBubble';
import { MessageText } from './MessageText';

async function copyReply(text: string): Promise<void> {
  await setStringAsync(removeEmphasis(text));
  showToast('Answer copied');
}

export function ReplyBubble({ reply: { source, text } }: { reply: ChatMessage }): ReactElement {
  if (source === 'emergency') {
    return (
      <Banner tone="severe" icon="call" title="Get help now">
        <MessageText text={text} />
      </Banner>
    );
  }
  return (
    <CoachBubble>
      <Row gap={6} style={styles.header}>
        <Icon name={source === 'model' ? 'sparkles' : 'phone-portrait-outline'} color="accent" size={15} />
        <Text variant="captionStrong" color="accent" style={styles.sourceLabel}>
          {source === 'model' ? 'AI-written' : 'From your data'}
        </Text>
        <IconButton
          label="Copy answer"
          icon="copy-outline"
          iconSize={18}
          variant="plain"
          onPress={() => copyReply(text)}
        />
      </Row>
      <MessageText text={text} />
      <Text variant="caption" color="secondary">
        {SAFETY_LINE}
      </Text>
    </CoachBubble>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  sourceLabel: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { parseMessageLines } from '@/domain/coach/messageText';
import { textVariants } from '@/theme/typography';

export const MESSAGE_TEXT_STYLE = { fontSize: 15, lineHeight: 21 };

export function MessageText({ text }: { text: string }): ReactElement {
  return (
    <Column>
      {parseMessageLines(text).map(({ isListItem, spans }, lineIndex) => (
        <Row key={lineIndex} align="flex-start">
          {isListItem && (
            <Text aria-hidden color="secondary" style={styles.bullet}>
              •
            </Text>
          )}
          <Text selectable style={MESSAGE_TEXT_STYLE}>
            {spans.map((span, spanIndex) =>
              span.isEmphasized ? (
                <NativeText key={spanIndex} style={styles.emphasis}>
                  {span.text}
                </NativeText>
              ) : (
                span.text
              ),
            )}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bullet: { flexShrink: 0 },
  emphasis: { fontFamily: textVariants.bodyStrong.fontFamily },
});

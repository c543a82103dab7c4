import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { parseMessageLines } from '@/domain/coach/messageText';

export const MESSAGE_TEXT_STYLE = { fontSize: 15, lineHeight: 21 };

export function MessageText({ text }: { text: string }): ReactElement {
  return (
    <Column>
      {parseMessageLines(text).map(({ isListItem, spans }, lineIndex) => (
        <Row key={lineIndex} align="flex-start">
          {isListItem && (
            <Text aria-hidden color="secondary" style={{ flexShrink: 0 }}>
              •
            </Text>
          )}
          <Text selectable style={MESSAGE_TEXT_STYLE}>
            {spans.map((span, spanIndex) =>
              span.isEmphasized ? (
                <Text key={spanIndex} variant="bodyStrong" style={MESSAGE_TEXT_STYLE}>
                  {span.text}
                </Text>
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

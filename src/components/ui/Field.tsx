import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from './Column';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Text } from './Text';

export type FieldProps = FieldMessageProps & { label: string; isLabelHidden?: boolean };

type FieldLayoutProps = FieldProps & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Lays out a form control between its label and its message. */
export function Field({ label, isLabelHidden, error, hint, style, children }: FieldLayoutProps): ReactElement {
  return (
    <Column gap={6} style={style}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Card, type CardProps } from './Card';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

type PressableCardProps = CardProps & {
  label: string;
  onPress: PressHandler;
  /** Applies inside the card; `style` positions the card in its parent. */
  contentStyle?: StyleProp<ViewStyle>;
};

export function PressableCard({ label, onPress, style, contentStyle, ...props }: PressableCardProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      <Card {...props} style={[styles.card, contentStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });

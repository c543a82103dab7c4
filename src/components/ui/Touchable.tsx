import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type PressHandler, usePressHandler } from './usePressHandler';

type TouchableProps = Omit<PressableProps, 'children' | 'onPress' | 'style'> & {
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: it requires a label, shows that it is pressed, and runs one `onPress` at a time. */
export function Touchable({ label, onPress, role = 'button', style, ...props }: TouchableProps): ReactElement {
  const { handlePress } = usePressHandler(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

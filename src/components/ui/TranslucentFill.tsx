import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { withOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

/** The background of a bar that content scrolls under: blurred on iOS, nearly opaque on Android, where blur is slow. */
export function TranslucentFill({ color }: { color: 'background' | 'tabBar' }): ReactElement {
  const { colors, scheme } = useTheme();
  const hasBlur = Platform.OS === 'ios';
  return (
    <>
      {hasBlur && <BlurView intensity={70} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: withOpacity(colors[color], hasBlur ? 0.7 : 0.985) }]} />
    </>
  );
}

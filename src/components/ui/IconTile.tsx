import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ icon, tone = 'accent', size = 34 }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

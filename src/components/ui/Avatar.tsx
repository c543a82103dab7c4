import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/domain/records';
import { getInitial } from '@/format/text';
import { memberColors, type TextColor, withOpacity } from '@/theme/colors';
import { radius } from '@/theme/metrics';

import { Text } from './Text';

interface AvatarProps {
  member: Pick<Member, 'name' | 'color'>;
  size?: number;
  textColor?: TextColor;
}

export function Avatar({ member, size = 48, textColor }: AvatarProps): ReactElement {
  const color = memberColors[member.color];
  const fontSize = Math.round(size * 0.38);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderColor: color, backgroundColor: withOpacity(color, 0.16) },
      ]}
    >
      <Text
        variant="value"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitial(member.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.pill },
});

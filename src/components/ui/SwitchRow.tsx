import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => unknown;
};

/** A row that is one switch, so that its whole width is the touch target and a screen reader stops on it once. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill, backgroundColor: colors.switchThumb },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInsets } from '@/components/navigation/useTabBarInsets';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { LargeTitle, type LargeTitleProps } from './LargeTitle';

/** A tab that does not scroll. Its children fill the space between the title and the tab bar or keyboard. */
export function TabFixedScreen({ children, ...header }: LargeTitleProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { contentInset } = useTabBarInsets();
  // `height` is the keyboard's vertical translation, which is negative while it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const bottomPadding = useAnimatedStyle(() => ({ paddingBottom: Math.max(contentInset, -height.value) }));

  return (
    <Animated.View style={[styles.screen, { paddingTop: top }, bottomPadding]}>
      <View style={styles.header}>
        <LargeTitle {...header} />
      </View>
      <View style={styles.body}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  body: { flex: 1, paddingBottom: spacing.sm },
}));

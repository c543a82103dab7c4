import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInsets } from '@/components/navigation/useTabBarInsets';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { ScreenScrollProps } from './ScreenScrollView';
import { Text } from './Text';
import { TranslucentFill } from './TranslucentFill';

// The scroll offset at which most of the large title has left the screen.
const COLLAPSE_OFFSET = 44;

interface TabFrameProps {
  title: string;
  children: (scrollProps: ScreenScrollProps) => ReactNode;
}

/** Wraps the scrolling body of a tab, and shows a compact title bar once its large title has scrolled away. */
export function TabFrame({ title, children }: TabFrameProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { contentInset } = useTabBarInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {children({
        bottomInset: contentInset,
        onScroll: (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
      })}
      {isCollapsed && (
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(150)}
          style={[styles.compactBar, { paddingTop: top + spacing.md }]}
        >
          <TranslucentFill color="background" />
          <Text variant="cardTitle" align="center" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  compactBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    pointerEvents: 'none',
  },
}));

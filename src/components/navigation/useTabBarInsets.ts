import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';

/** Returns the distances from the bottom of the screen to the bottom and to the top of the floating tab bar. */
export function useTabBarInsets(): { bottomOffset: number; contentInset: number } {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT };
}

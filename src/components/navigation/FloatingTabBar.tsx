import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TranslucentFill } from '@/components/ui/TranslucentFill';
import { withOpacity } from '@/theme/colors';
import { radius, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { useTabBarInsets } from './useTabBarInsets';

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Family', icon: 'people-outline', selectedIcon: 'people' },
  { routeName: 'results', label: 'Results', icon: 'analytics-outline', selectedIcon: 'analytics' },
  { routeName: 'coach', label: 'Coach', icon: 'chatbubble-ellipses-outline', selectedIcon: 'chatbubble-ellipses' },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

// VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects.
const TAB_LIST_PROPS: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { bottomOffset } = useTabBarInsets();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View style={[styles.bar, { bottom: bottomOffset }]}>
      <LinearGradient
        colors={[withOpacity(colors.background, 0), withOpacity(colors.background, 0.92), colors.background]}
        style={[styles.fade, { bottom: -bottomOffset }]}
      />
      {/* The shadow is on its own view because the pill clips its blur. */}
      <View style={styles.pillShadow}>
        <View {...TAB_LIST_PROPS} style={styles.pill}>
          <TranslucentFill color="tabBar" />
          {TABS.map(({ routeName, label, icon, selectedIcon }) => {
            const isSelected = routeName === selectedRouteName;
            const color = isSelected ? 'accent' : 'secondary';
            return (
              <Touchable
                key={routeName}
                role="tab"
                label={label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <Icon name={isSelected ? selectedIcon : icon} color={color} size={23} />
                <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
      <Touchable label="Scan" onPress={() => router.navigate('/scan')} style={styles.scanButton}>
        <Icon name="scan" color="onAccent" size={27} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: 10,
  },
  fade: { position: 'absolute', top: -spacing.sm, left: -spacing.lg, right: -spacing.lg, pointerEvents: 'none' },
  pillShadow: { flex: 1, borderRadius: radius.pill, boxShadow: colors.floatingShadow },
  pill: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  scanButton: {
    width: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: colors.floatingShadow,
  },
}));

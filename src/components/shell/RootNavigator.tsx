import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useMembers } from '@/hooks/useMembers';
import { usePreferences } from '@/stores/preferences';
import { useTheme } from '@/theme/useTheme';

// The first route that a guard allows is where the app goes when the current one is not allowed.
const FAMILY_ROUTES = [
  '(tabs)',
  'scan',
  'recap',
  'member/new',
  ...['index', 'edit', 'log', 'habit/[habit]', 'bio-age', 'blood-pressure', 'summary', 'link'].map(
    (name) => `member/[memberId]/${name}`,
  ),
  ...['index', 'review', 'pages'].map((name) => `report/[reportId]/${name}`),
  ...['appearance', 'units', 'reminders', 'disclaimer', 'privacy'].map((name) => `settings/${name}`),
];
const ONBOARDING_ROUTES = ['welcome', 'onboarding'];
const DATA_ROUTES = ['restore', 'account/index', 'account/sign-in', 'account/join', 'account/delete'];

function renderScreens(names: string[]): ReactNode {
  return names.map((name) => <Stack.Screen key={name} name={name} />);
}

export function RootNavigator(): ReactNode {
  const { colors } = useTheme();
  const { data: members, error } = useMembers();
  const hasAcceptedDisclaimer = usePreferences((state) => state.hasAcceptedDisclaimer);
  const isLoaded = members !== undefined;
  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (error) throw error;
  if (!isLoaded) return null;

  const isOnboarded = members.some(({ isOwn }) => isOwn);
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      <Stack.Protected guard={isOnboarded}>{renderScreens(FAMILY_ROUTES)}</Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>{renderScreens(ONBOARDING_ROUTES)}</Stack.Protected>
      <Stack.Protected guard={isOnboarded || hasAcceptedDisclaimer}>{renderScreens(DATA_ROUTES)}</Stack.Protected>
    </Stack>
  );
}

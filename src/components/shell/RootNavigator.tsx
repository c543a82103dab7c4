import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useMembers } from '@/hooks/useMembers';
import { usePreferences } from '@/stores/preferences';
import { useTheme } from '@/theme/useTheme';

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
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded || hasAcceptedDisclaimer}>
        <Stack.Screen name="restore" />
      </Stack.Protected>
    </Stack>
  );
}

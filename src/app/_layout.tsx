import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppLock } from '@/components/lock/AppLock';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { RuntimeProvider } from '@/components/shell/RuntimeProvider';
import { UiProviders } from '@/components/ui/UiProviders';
import { usePreferencesHydration } from '@/stores/preferences';
import { fontAssets } from '@/theme/fonts';

// Most queries read SQLite, which works offline and gains nothing from a retry.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false } as const;

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Everything you saved is still on this phone. Try again, or close Labkin and open it again."
      onRetry={retry}
    />
  );
}

export default function RootLayout(): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS } }),
  );
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const arePreferencesLoaded = usePreferencesHydration();
  if (!(areFontsLoaded || fontError) || !arePreferencesLoaded) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <RuntimeProvider>
        <AppLock>
          <UiProviders>
            <BackgroundTasks />
            <RootNavigator />
          </UiProviders>
        </AppLock>
      </RuntimeProvider>
    </QueryClientProvider>
  );
}

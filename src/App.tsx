import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { PlatformServices } from '@/platform/services';
import { ServicesContext } from '@/platform/ServicesContext';

const routes = require.context('./app');

void preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { phoneServices } from '@/platform/phoneServices';

function PhoneApp(): ReactNode {
  return <App services={phoneServices} />;
}

registerRootComponent(PhoneApp);

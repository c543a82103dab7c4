import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';

import { openPreviewDatabase } from './previewDatabase';
import { createPreviewServices } from './previewServices';
import { emulateFontScale } from './standIns/fontScale';

emulateFontScale();

void createPreviewServices(openPreviewDatabase).then((services) => {
  registerRootComponent(function PreviewApp(): ReactNode {
    return <App services={services} />;
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { usePreferences } from './preferences';

/** What the server last reported. It is persisted so that a question asked after an offline launch is queued. */
export const useModelStatusStore = create<{ isModelConfigured: boolean }>()(
  persist((): { isModelConfigured: boolean } => ({ isModelConfigured: false }), {
    name: 'model-status',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns whether data may be sent to the model. Call it when sending, because consent can be withdrawn meanwhile. */
export function canUseModel(): boolean {
  return useModelStatusStore.getState().isModelConfigured && usePreferences.getState().modelConsent === 'granted';
}

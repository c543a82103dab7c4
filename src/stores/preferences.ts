import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { BodyUnits } from '@/domain/habits/bodyUnits';
import type { AccentName } from '@/theme/colors';

/** Settings of this phone. They are neither synced nor exported. */
export interface Preferences extends BodyUnits {
  appearanceMode: 'light' | 'dark' | 'system';
  accent: AccentName;
  hasAcceptedDisclaimer: boolean;
  hasUploadConsent: boolean;
  modelConsent: 'undecided' | 'granted' | 'declined';
  /** Null while analytics is off. Only `POST /events` receives it. */
  analyticsInstallId: string | null;
  /** The last dismissed nudge of each kind. */
  dismissedNudgeIds: { log?: string; checkup?: string };
  isAppLockEnabled: boolean;
  lastExportedAt: number | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearanceMode: 'system',
  accent: 'green',
  weightUnit: 'kg',
  volumeUnit: 'ml',
  heightUnit: 'cm',
  hasAcceptedDisclaimer: false,
  hasUploadConsent: false,
  modelConsent: 'undecided',
  analyticsInstallId: null,
  dismissedNudgeIds: {},
  isAppLockEnabled: false,
  lastExportedAt: null,
};

/** Whether reading the stored preferences has finished. After a failed read the defaults apply. */
export const usePreferencesHydration = create<boolean>(() => false);

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => usePreferencesHydration.setState(true),
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export function resetPreferences(): void {
  usePreferences.setState(DEFAULT_PREFERENCES, true);
}

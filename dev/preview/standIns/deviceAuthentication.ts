import type { DeviceAuthentication } from '@/platform/deviceAuthentication';

const OUTCOME_KEY = 'preview.deviceAuthentication';

/** Succeeds, unless `preview.deviceAuthentication` is `rejected` or `unavailable`. */
export const previewDeviceAuthentication: DeviceAuthentication = {
  hasCredential: async () => localStorage.getItem(OUTCOME_KEY) !== 'unavailable',
  authenticateUser: async () => localStorage.getItem(OUTCOME_KEY) === null,
  setSwitcherProtection: async () => undefined,
};

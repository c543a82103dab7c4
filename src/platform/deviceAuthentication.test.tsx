import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoDeviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
])('security level %s counts as a credential: %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await expoDeviceAuthentication.hasCredential()).toBe(expected);
});

test('reports a cancelled prompt as a failure', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await expoDeviceAuthentication.authenticateUser('Unlock')).toBe(false);
});

test('protects the app switcher with the platform’s own mechanism', async () => {
  await expoDeviceAuthentication.setSwitcherProtection(true);

  expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
});

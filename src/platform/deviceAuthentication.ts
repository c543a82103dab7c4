import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface DeviceAuthentication {
  /** Whether the phone has a passcode or biometrics to check against. */
  hasCredential(): Promise<boolean>;
  /** Asks for biometrics, with the passcode as the fallback. Returns false when the user cancels or fails. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Has the system hide the app's content in the app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export const expoDeviceAuthentication: DeviceAuthentication = {
  // isEnrolledAsync is false on a phone that has only a passcode.
  hasCredential: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  async setSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      await (isEnabled ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync());
    } else {
      // Android takes its snapshot before JavaScript can draw a cover. FLAG_SECURE blanks it, and screenshots too.
      await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    }
  },
};

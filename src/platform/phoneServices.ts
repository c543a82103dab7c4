import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';
import { DatePicker } from './DatePicker';
import { expoDeviceAuthentication } from './deviceAuthentication';
import { expoFileSharing } from './fileSharing';
import { expoNotifications } from './notifications';
import { expoPageFiles } from './pageFiles';
import { expoPagePicker } from './pagePicker';
import { expoSecureStorage } from './secureStorage';
import type { PlatformServices } from './services';
import { openExpoDatabase } from './sqlite';

export const phoneServices: PlatformServices = {
  apiUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    expoHostUri: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
  fetch: (request) => fetch(request),
  openSocket: (url) => new WebSocket(url),
  openDatabase: openExpoDatabase,
  DatePicker,
  deviceAuthentication: expoDeviceAuthentication,
  fileSharing: expoFileSharing,
  notifications: expoNotifications,
  pageFiles: expoPageFiles,
  pagePicker: expoPagePicker,
  secureStorage: expoSecureStorage,
};

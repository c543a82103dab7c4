import type { ComponentType } from 'react';

import type { Database } from '@/storage/database';

import type { DatePickerProps } from './DatePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { FileSharing } from './fileSharing';
import type { Notifications } from './notifications';
import type { PageFiles } from './pageFiles';
import type { PagePicker } from './pagePicker';
import type { SecureStorage } from './secureStorage';

/** What the app needs from the device. The phone entry point passes the Expo implementations. */
export interface PlatformServices {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): WebSocket;
  openDatabase(): Promise<Database>;
  DatePicker: ComponentType<DatePickerProps>;
  deviceAuthentication: DeviceAuthentication;
  fileSharing: FileSharing;
  notifications: Notifications;
  pageFiles: PageFiles;
  pagePicker: PagePicker;
  secureStorage: SecureStorage;
}

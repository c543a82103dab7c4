import type { PlatformServices } from '@/platform/services';
import type { Database } from '@/storage/database';

import { PreviewDatePicker } from './standIns/DatePicker';
import { previewDeviceAuthentication } from './standIns/deviceAuthentication';
import { previewFileSharing } from './standIns/fileSharing';
import { previewNotifications } from './standIns/notifications';
import { openPreviewPageFiles } from './standIns/pageFiles';
import { previewPagePicker } from './standIns/pagePicker';
import { previewSecureStorage } from './standIns/secureStorage';

export async function createPreviewServices(openDatabase: () => Promise<Database>): Promise<PlatformServices> {
  return {
    apiUrl: localStorage.getItem('preview.apiUrl') ?? 'http://localhost:8000',
    fetch: (request) => fetch(request),
    openSocket: (url) => new WebSocket(url),
    openDatabase,
    DatePicker: PreviewDatePicker,
    deviceAuthentication: previewDeviceAuthentication,
    fileSharing: previewFileSharing,
    notifications: previewNotifications,
    pageFiles: await openPreviewPageFiles(),
    pagePicker: previewPagePicker,
    secureStorage: previewSecureStorage,
  };
}

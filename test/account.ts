import { updateSyncState } from '@/storage/repositories/syncState';

import { renderApp } from './renderApp';
import { createJsonResponse } from './services';

export const CREDENTIALS = {
  userId: 'user',
  email: 'maya@example.com',
  accessToken: 'access',
  refreshToken: 'refresh',
};

export function createErrorHandler(status, code, headers?) {
  return () => createJsonResponse({ code, message: '' }, status, headers);
}

export async function acceptChanges(request: Request) {
  const { changes } = await request.json();
  const results = changes.map((change) => ({
    record: { ...change, remoteVersion: 1, organizerUserId: 'user', linkedUserId: null },
  }));
  return createJsonResponse({
    results,
    records: [],
    cursors: {},
    lostAccess: [],
    hasMore: false,
    serverTime: Date.now(),
    syncEpoch: '1',
  });
}

export function renderSignedIn({ prepareDevice = undefined, ...options }) {
  return renderApp({
    ...options,
    async prepareDevice(device) {
      await device.database.write((transaction) =>
        updateSyncState(transaction, { userId: 'user', isReconciled: true }),
      );
      await device.services.secureStorage.setItem('credentials', JSON.stringify(CREDENTIALS));
      await prepareDevice?.(device);
    },
  });
}

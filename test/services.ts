import { createElement } from 'react';

import type { Database } from '@/storage/database';

import { createFakeDeviceAuthentication } from './fakes/deviceAuthentication';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePagePicker } from './fakes/pagePicker';
import { createFakePageFiles, createFakeSecureStorage } from './fakes/storage';

/** Handlers keyed by method and path, such as `POST /ai/extract`. Any other request fails as unreachable. */
export type ApiRoutes = Record<string, (request: Request) => Response | Promise<Response>>;

export function createJsonResponse(body: unknown, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json', ...headers } });
}

export function createTestServices(database: Database, routes: ApiRoutes = {}) {
  return {
    apiUrl: 'http://localhost',
    fetch: jest.fn(async (request: Request) => {
      const handleRequest = routes[`${request.method} ${new URL(request.url).pathname}`];
      if (!handleRequest) throw new TypeError('Network request failed');
      return handleRequest(request);
    }),
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    openDatabase: async () => database,
    DatePicker: (props: object) => createElement('View', { ...props, testID: 'date-picker' }),
    deviceAuthentication: createFakeDeviceAuthentication(),
    fileSharing: {
      shareMessage: jest.fn(async () => {}),
      shareJson: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    notifications: createFakeNotifications(),
    pageFiles: createFakePageFiles(),
    pagePicker: createFakePagePicker(),
    secureStorage: createFakeSecureStorage(),
  };
}

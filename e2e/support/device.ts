import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { MemberSeed } from '../../dev/samples/seed';
import type { Preferences } from '@/stores/preferences';
import { API_URL } from './environment';

interface DeviceOptions {
  url?: string;
  /** The data that the phone starts with. Without it the app is a fresh install. */
  seeds?: MemberSeed[];
  preferences?: Partial<Preferences>;
  /** Local storage entries, such as the `preview.*` switches of the stand-ins. */
  storage?: Record<string, string>;
  isOnline?: boolean;
  /** Runs before the app starts. */
  prepareDevice?(device: Device): Promise<unknown>;
}

/** One phone: a browser context with its own database. */
export interface Device {
  /** Sent to the API as `X-Dev-Device`, so that a stand-in's switches affect this device alone. */
  id: string;
  page: Page;
  setOnline(isOnline: boolean): Promise<void>;
  restartApp(): Promise<void>;
}

function initializeWindow(entries: Record<string, string>) {
  if (location.protocol !== 'http:') return;
  // The browser's own offline mode would also block the app's bundle, which a phone has installed.
  Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem('preview.isOnline') === 'true' });
  if (localStorage.getItem('preview.apiUrl')) return;
  Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
}

async function startDevice(context: BrowserContext, options: DeviceOptions): Promise<Device> {
  let isOnline = options.isOnline ?? true;
  const id = randomUUID();
  await context.setExtraHTTPHeaders({ 'X-Dev-Device': id });
  await context.route(`${API_URL}/**`, (route) => (isOnline ? route.fallback() : route.abort('internetdisconnected')));
  await context.addInitScript(initializeWindow, {
    'preview.apiUrl': API_URL,
    'preview.isOnline': String(isOnline),
    ...(options.seeds && { 'preview.seed': JSON.stringify(options.seeds) }),
    ...(options.preferences && { preferences: JSON.stringify({ state: options.preferences, version: 0 }) }),
    ...options.storage,
  });
  const page = await context.newPage();
  // Without a listener, headless Chromium cancels each file chooser at once.
  page.on('filechooser', () => undefined);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  const device: Device = {
    id,
    page,
    async setOnline(value) {
      isOnline = value;
      await page.evaluate((isConnected) => {
        localStorage.setItem('preview.isOnline', String(isConnected));
        dispatchEvent(new Event(isConnected ? 'online' : 'offline'));
      }, value);
    },
    async restartApp() {
      await page.goto('/');
    },
  };
  await options.prepareDevice?.(device);
  await page.goto(options.url ?? '/');
  return device;
}

/** Provides `openDevice`, and fails the test on an uncaught exception in any device. */
export const test = base.extend<{ openDevice: (options?: DeviceOptions) => Promise<Device> }>({
  async openDevice({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provideFixture(async (options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (event) => uncaughtErrors.push(event.error().stack ?? event.error().message));
      return startDevice(context, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Enters `value` (`YYYY-MM-DD` or `HH:mm`) in the open date or time picker. */
export async function pickDate(page: Page, value: string) {
  await page.getByLabel('Picker value').fill(value);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).last().click();
}

/** Runs `openChooser` and answers the file chooser that it opens. */
export async function chooseFiles(
  page: Page,
  files: Parameters<Page['setInputFiles']>[1],
  openChooser: () => Promise<void>,
) {
  await openChooser();
  // Chromium opens no chooser more than 5 seconds after a click, so the `filechooser` event may never fire.
  await page.locator('input[type=file]').setInputFiles(files);
}

/** Runs `shareContent` and returns the text that the app handed to the share sheet. */
export async function readSharedText(page: Page, shareContent: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), shareContent()]);
  return readFile(await download.path(), 'utf8');
}

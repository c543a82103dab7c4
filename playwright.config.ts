import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_PORT } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${API_PORT}`,
  globalSetup: './e2e/support/buildPreview.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 900_000, use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: [
    {
      command: `poetry run python -m dev --host 127.0.0.1 --port ${API_PORT} --smtp-port 0 --database labkin_e2e_${API_PORT} --reset --quiet`,
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: `npx expo start --no-dev --port ${PREVIEW_PORT}`,
      cwd: 'dev/preview',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      port: PREVIEW_PORT,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});

import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromiumPath,
  PREVIEW_PORT,
  RUNNING_PREVIEW_URL,
  TIMEZONE,
} from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

/** Every worker shares one API process. */
const MAX_WORKER_COUNT = 4;

const apiServer = {
  command: `.venv/bin/python -m dev.serve_temporary ${API_PORT}`,
  cwd: 'server',
  url: `${API_URL}/health`,
  // Browser tests rely on the fake model's output.
  env: { MODEL_BASE_URL: '' },
  gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  timeout: 300_000,
} as const;

const previewServer = {
  command: `npx expo export --platform web && npx serve dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
  cwd: 'dev',
  url: `http://127.0.0.1:${PREVIEW_PORT}`,
  env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
  timeout: 900_000,
};

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  reportSlowTests: null,
  use: {
    baseURL: RUNNING_PREVIEW_URL ?? previewServer.url,
    viewport: { width: 390, height: 844 },
    timezoneId: TIMEZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    ...(['en', 'zh-Hant'] as const).map((appLocale) => ({
      name: `screenshots-${appLocale}`,
      testMatch: '*.screenshots.ts',
      timeout: 600_000,
      use: { appLocale, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: RUNNING_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
});

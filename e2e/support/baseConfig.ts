import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { launchOptions } from './browser';
import {
  API_PORT,
  API_URL,
  PHONE_VIEWPORT,
  PREVIEW_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  START_TIME,
  TIME_ZONE,
  TOOLS_PORT,
} from './environment';

/** What the flows and the screenshots share: the exported preview against the real server on a fresh database. */
export const baseConfig = defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: [require.resolve('./exportPreview')],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: [
      'go run ./dev/devserver -fresh -database-suffix=_e2e',
      `-start-time=${START_TIME} -port=${API_PORT} -tools-port=${TOOLS_PORT}`,
      `-preview-port=${PREVIEW_PORT} -preview-directory="${PREVIEW_DIRECTORY}"`,
    ].join(' '),
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    url: `${API_URL}/readyz`,
    timeout: 300_000,
  },
});

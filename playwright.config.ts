import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const DEV_SERVER_PORT = 5183;
const BUNDLE_PORT = 5184;
// React reports mistakes to the console only in development; the benchmark needs production.
const BUNDLE_MODE = process.argv.includes('benchmark') ? 'production' : 'development';
const VITE_OPTIONS = `--config dev/vite.config.mts --mode ${BUNDLE_MODE} --logLevel error`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const foundPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (!foundPath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return foundPath;
}

const executablePath = process.env.CHROMIUM_PATH ?? findChromium();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${BUNDLE_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath },
  },
  projects: [
    {
      name: 'flows',
      testMatch: 'flows/*.spec.ts',
      use: { baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}` },
    },
    { name: 'layout', testMatch: 'layout.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmark',
      testMatch: 'benchmark.ts',
      workers: 1,
      timeout: 600_000,
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: [
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT} --strictPort --logLevel error`,
      port: DEV_SERVER_PORT,
    },
    {
      // Hundreds of page loads are several times faster from one bundle than from the dev server.
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${BUNDLE_PORT}`,
      env: { NODE_ENV: BUNDLE_MODE },
      port: BUNDLE_PORT,
      timeout: 180_000,
    },
  ],
});

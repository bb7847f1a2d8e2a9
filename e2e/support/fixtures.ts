import { test as base, expect } from '@playwright/test';

import { PreviewApp, type AppSettings } from './PreviewApp';

export const SIMULATED_CRASH_MESSAGE = 'Simulated render error';

/** Every test that uses `app` also fails on an error in the browser console. */
export const test = base.extend<{ appSettings: AppSettings; app: PreviewApp }>({
  appSettings: [{ locale: 'en', theme: 'fajr', appearance: 'light' }, { option: true }],

  async app({ page, appSettings }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));

    await runTest(new PreviewApp(page, appSettings));

    expect(errors.filter(error => !error.includes(SIMULATED_CRASH_MESSAGE))).toEqual([]);
  },
});

export { expect };

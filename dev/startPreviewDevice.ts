import { SECOND_MS } from '@/shared/lib';
import { buildUserData } from '@test/builders';
import { createDeviceState } from '@test/fakes/deviceState';
import { FakeDevice } from '@test/fakes/FakeDevice';

import { BrowserFileTransfer } from './BrowserFileTransfer';
import { loadSavedDevice, saveDevice } from './persistence';
import { createSampleData } from './sampleData';
import { parseUrlOptions, type UrlOptions } from './urlOptions';

const CLOCK_INTERVAL_MS = 100;

async function startNewDevice({
  now,
  timeZone,
  platform,
  region,
  clock,
  data,
  settings,
}: UrlOptions): Promise<FakeDevice> {
  const state = createDeviceState({
    nowMs: now?.getTime() ?? Date.now(),
    timeZone,
    platform,
    regionCode: region,
    uses24HourClock: clock === '24',
    languageCodes: navigator.languages.map(tag => tag.replace(/\W.*/, '')),
  });
  const device = new FakeDevice(state, new BrowserFileTransfer());

  if (data === 'sample') {
    await device.seedUserData(createSampleData(state, settings));
  } else if (data === 'empty' || Object.keys(settings).length > 0) {
    await device.seedUserData(
      buildUserData({ settings: { ...settings, onboarded: data === 'empty' } }),
    );
  } else {
    await device.openApp();
  }
  return device;
}

async function resumeSavedDevice(): Promise<FakeDevice | null> {
  const saved = loadSavedDevice();
  if (!saved) {
    return null;
  }
  const device = new FakeDevice(saved.state, new BrowserFileTransfer());
  await device.advanceClockBy(Date.now() - saved.savedAtMs);
  await device.openApp();
  return device;
}

function followRealClock(device: FakeDevice): void {
  let previousMs = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousMs;
    previousMs += elapsedMs;
    void device.advanceClockBy(elapsedMs);
  }, CLOCK_INTERVAL_MS);
}

/** Without URL parameters the device persists across reloads; with them it is reproducible. */
export async function startPreviewDevice(search: string): Promise<FakeDevice> {
  const options = parseUrlOptions(search);
  const isPersistent = search === '';
  const device =
    (isPersistent ? await resumeSavedDevice() : null) ?? (await startNewDevice(options));

  if (isPersistent) {
    setInterval(() => saveDevice(device.state), SECOND_MS);
    window.addEventListener('pagehide', () => saveDevice(device.state));
  }
  if (!options.now) {
    followRealClock(device);
  }
  return device;
}

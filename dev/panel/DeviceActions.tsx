import type { ReactElement } from 'react';

import type { FakeDevice } from '@test/fakes/FakeDevice';
import { FAKE_APP_VERSION } from '@test/fakes/FakeVersionChecker';

import { createSampleData } from '../sampleData';
import { pressBackButton } from './pressBackButton';

export function DeviceActions({ device }: { device: FakeDevice }): ReactElement {
  const { versionChecker } = device.services;

  function loadSampleData(): Promise<void> {
    const settings = { ...device.readUserData()?.settings, onboarded: true };
    return device.seedUserData(createSampleData(device.state, settings));
  }

  async function offerUpdate(): Promise<void> {
    versionChecker.release.version = '1.1.0';
    await device.process.ui.getState().runtime?.updateChecker.checkVersion();
  }

  async function resetDevice(): Promise<void> {
    versionChecker.release.version = FAKE_APP_VERSION;
    await device.setTime(new Date().toISOString());
    await device.seedStorage(null);
  }

  return (
    <div className="controls">
      <button onClick={pressBackButton}>System back</button>
      <button onClick={() => device.killApp()}>Kill app</button>
      <button onClick={() => device.rebootDevice()}>Reboot</button>
      <button onClick={loadSampleData}>Load sample data</button>
      <button onClick={offerUpdate}>Offer an update</button>
      <button onClick={() => device.failNextStorageWrite()}>Fail next write</button>
      <button onClick={() => device.seedStorage('{}')}>Corrupt storage</button>
      <button onClick={resetDevice}>Reset</button>
    </div>
  );
}

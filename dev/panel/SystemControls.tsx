import type { ReactElement } from 'react';

import type { FakeDevice } from '@test/fakes/FakeDevice';

const SETTINGS = [
  { key: 'notificationsAllowed', label: 'Notifications' },
  { key: 'exactAlarmsAllowed', label: 'Exact alarms' },
  { key: 'batteryOptimized', label: 'Battery optimised' },
  { key: 'channelBlocked', label: 'Channel blocked' },
] as const;

export function SystemControls({ device }: { device: FakeDevice }): ReactElement {
  const { systemSettings, externalApps, logger } = device.services;
  const lastRequests = Object.entries({
    'Opened system screen': systemSettings.openedScreens.at(-1),
    'Opened link': externalApps.openedUrls.at(-1),
    'Shared text': externalApps.sharedTexts.at(-1),
    'Logged error': logger.entries.at(-1)?.message,
  }).filter(([, value]) => value !== undefined);

  return (
    <>
      <div className="controls">
        {SETTINGS.map(({ key, label }) => (
          <label key={`${key}:${device.state.systemSettings[key]}`}>
            <input
              type="checkbox"
              defaultChecked={device.state.systemSettings[key]}
              onChange={event => device.setSystemSettings({ [key]: event.target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      {lastRequests.map(([name, value]) => (
        <p key={name} className="hint">
          {name}: {value}
        </p>
      ))}
    </>
  );
}

import type { ReactElement } from 'react';

import { DAY_MS, HOUR_MS } from '@/shared/lib';
import type { FakeDevice } from '@test/fakes/FakeDevice';

const TIME_ZONES = [
  'America/New_York',
  'Europe/London',
  'Europe/Istanbul',
  'Asia/Riyadh',
  'Asia/Karachi',
  'Asia/Jakarta',
];

export function ClockControls({ device }: { device: FakeDevice }): ReactElement {
  const { nowMs, timeZone } = device.state;

  async function jumpToNextReminder(): Promise<void> {
    const alarm = device.services.scheduler.findNextAlarm();
    if (alarm) {
      await device.advanceClockTo(alarm.fireAt);
    }
  }

  return (
    <div className="controls">
      <span>
        {new Date(nowMs).toLocaleString('en-GB', {
          timeZone,
          dateStyle: 'medium',
          timeStyle: 'medium',
        })}
      </span>
      <select
        aria-label="Time zone"
        value={timeZone}
        onChange={event => device.setTimeZone(event.target.value)}
      >
        {[...new Set([timeZone, ...TIME_ZONES])].sort().map(zone => (
          <option key={zone}>{zone}</option>
        ))}
      </select>
      <button onClick={jumpToNextReminder}>Jump to next reminder</button>
      <button onClick={() => device.advanceClockBy(HOUR_MS)}>+1 hour</button>
      <button onClick={() => device.advanceClockBy(DAY_MS)}>+1 day</button>
    </div>
  );
}

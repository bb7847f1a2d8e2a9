import type { ReactElement } from 'react';

import type { FakeDevice } from '@test/fakes/FakeDevice';

import { usePolling } from '../usePolling';
import { ClockControls } from './ClockControls';
import { DeviceActions } from './DeviceActions';
import { NotificationShade } from './NotificationShade';
import { SystemControls } from './SystemControls';
import { WidgetPreview } from './WidgetPreview';

export function ControlPanel({ device }: { device: FakeDevice }): ReactElement {
  usePolling();

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h2>Notification shade</h2>
      <NotificationShade device={device} />
      <h2>Clock</h2>
      <ClockControls device={device} />
      <h2>Phone</h2>
      <DeviceActions device={device} />
      <h2>Permissions</h2>
      <SystemControls device={device} />
      <h2>Home widget</h2>
      <WidgetPreview content={device.getWidgetContent()} onClick={() => device.openToday()} />
    </aside>
  );
}

import { buildUserData } from '../builders';
import { createDeviceState } from '../fakes/deviceState';
import { FakeDevice } from '../fakes/FakeDevice';

/**
 * Cold-starts the app on a phone in Europe/London, by default on Monday 11 January 2027 at 08:00.
 * `storedText` replaces the generated document; null is a first launch.
 */
export async function startDevice({
  now = '2027-01-11T08:00Z',
  activities,
  occurrences,
  settings,
  storedText = JSON.stringify(buildUserData({ activities, occurrences, settings })),
  systemSettings,
  ...stateOverrides
} = {}) {
  const state = createDeviceState({ nowMs: Date.parse(now), ...stateOverrides });
  Object.assign(state.systemSettings, systemSettings);
  const device = new FakeDevice(state);
  await device.seedStorage(storedText);
  return device;
}

/** Stores a change through the write path, as a screen does. The app must be open. */
export async function updateUserData(device, updater) {
  const { store } = device.process.ui.getState().runtime;
  await store.updateUserData(updater);
  await store.waitUntilIdle();
}

/** Shortens `2027-01-11T08:50:00.000Z` to `2027-01-11T08:50Z`, and keeps non-zero seconds. */
function shortenInstant(instant) {
  return instant.replace(/(:00)?\.000Z$/, 'Z');
}

export function listDeliveryTimes(device) {
  return device.listDeliveredNotifications().map(({ deliveredAt }) => shortenInstant(deliveredAt));
}

export function listPendingTimes(device) {
  return device.listPendingNotifications().map(({ fireAt }) => shortenInstant(fireAt));
}

export function getLastNotification(device) {
  return device.listDeliveredNotifications().at(-1);
}

export function pressLastNotification(device, action) {
  return device.pressAction(getLastNotification(device).id, action);
}

export function listStoredStates(device, date = '2027-01-11') {
  return device
    .readUserData()
    .occurrences.filter(occurrence => occurrence.date === date)
    .map(occurrence => occurrence.state);
}

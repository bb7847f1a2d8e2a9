import { fireEvent, screen } from '@testing-library/react-native';

import { buildActivity } from '../builders';
import {
  advanceTimers,
  getControl,
  pressControl,
  renderApp,
  runUiTask,
} from '../support/renderApp';
import { listStoredStates } from '../support/startDevice';

async function openActivities() {
  const device = await renderApp({
    activities: [buildActivity(), buildActivity({ category: 'study' })],
  });
  await pressControl('Work: Upcoming', 'checkbox');
  await pressControl('Activities', 'tab');
  return device;
}

function deleteRow(name) {
  const row = getControl(new RegExp(`^${name},`));
  return runUiTask(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

function listStoredIds(device) {
  return device
    .readUserData()
    .activities.map(({ id }) => id)
    .sort();
}

it('cancels the reminders of an activity that is switched off', async () => {
  const device = await openActivities();

  await pressControl('Reminders for Work', 'switch');

  expect(getControl('Reminders for Work', 'switch')).not.toBeChecked();
  expect(device.listPendingNotifications().map(({ title }) => title)).toEqual(
    Array(6).fill('Study'),
  );
});

it('stores a deletion at once', async () => {
  const device = await openActivities();

  await deleteRow('Work');

  expect(listStoredIds(device)).toEqual(['study']);
  expect(screen.getByRole('alert')).toHaveTextContent('“Work” deleted');
});

it('restores the activity with its history on Undo', async () => {
  const device = await openActivities();
  await deleteRow('Work');

  await pressControl('Undo');

  expect(listStoredStates(device).sort()).toEqual(['done', 'scheduled']);
});

it('can undo both of two quick deletions', async () => {
  const device = await openActivities();
  await deleteRow('Work');
  await deleteRow('Study');

  await pressControl('Undo');
  await pressControl('Undo');

  expect(listStoredIds(device)).toEqual(['study', 'work']);
});

it('offers Undo again when restoring fails', async () => {
  const device = await openActivities();
  await deleteRow('Work');
  device.failNextStorageWrite();
  await pressControl('Undo');

  await pressControl('Undo');

  expect(listStoredIds(device)).toEqual(['study', 'work']);
});

it.each([
  [false, 5000],
  [true, 30_000],
])('with a screen reader: %s, offers Undo for %i ms', async (isRunning, durationMs) => {
  const device = await openActivities();
  device.services.screenReader.isRunning = isRunning;
  await deleteRow('Work');

  await advanceTimers(durationMs - 1000);
  expect(getControl('Undo')).toBeOnTheScreen();

  await advanceTimers(1000);
  expect(screen.queryByText('Undo')).toBeNull();
});

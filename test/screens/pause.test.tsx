import { screen } from '@testing-library/react-native';

import { buildActivity } from '../builders';
import { getControl, openSettings, pressControl, renderApp } from '../support/renderApp';
import { listPendingTimes } from '../support/startDevice';

it.each([
  ['Rest of today', '12 January', '2027-01-12T08:50Z'],
  ['3 days', '14 January', '2027-01-14T08:50Z'],
  ['A week', '18 January', '2027-01-18T08:50Z'],
])('pauses all reminders for "%s", until %s', async (preset, date, firstReminder) => {
  const device = await openSettings({ activities: [buildActivity()] });
  await pressControl('Pause reminders, Off');
  await pressControl(preset, 'radio');
  expect(screen.getByText(`Reminders resume on ${date}.`)).toBeOnTheScreen();

  await pressControl('Pause');

  expect(listPendingTimes(device)[0]).toBe(firstReminder);
});

it('stops at 60 days', async () => {
  await openSettings();
  await pressControl('Pause reminders, Off');

  for (let pressCount = 0; pressCount < 9; pressCount += 1) {
    await pressControl('One week more');
  }

  expect(screen.getByText('60 days')).toBeOnTheScreen();
  expect(getControl('One day more')).toBeDisabled();
});

it('keeps a pause from the editor when the form is saved afterwards', async () => {
  const device = await renderApp({ activities: [buildActivity()] });
  await pressControl('Edit Work, 09:00');
  await pressControl('Pause reminders, Off');
  await pressControl('Pause');

  await pressControl('Save');

  expect(device.readUserData().activities[0].pausedUntil).toBe('2027-01-12');
});

it('names the later date when a global pause outlasts the pause of an activity', async () => {
  await renderApp({ activities: [buildActivity()], settings: { pausedUntil: '2027-01-25' } });
  await pressControl('Activities', 'tab');
  await pressControl(/^Work,/);

  await pressControl('Pause reminders, Off');

  expect(screen.getByText('Reminders resume on 25 January.')).toBeOnTheScreen();
});

const GLOBAL_PAUSE = { activities: [buildActivity()], settings: { pausedUntil: '2027-01-25' } };
const ACTIVITY_PAUSE = { activities: [buildActivity({ pausedUntil: '2027-01-25' })] };

describe.each([
  ['Today', 'a global', GLOBAL_PAUSE],
  ['Activities', 'a global', GLOBAL_PAUSE],
  ['Settings', 'a global', GLOBAL_PAUSE],
  ['Today', 'an activity', ACTIVITY_PAUSE],
  ['Activities', 'an activity', ACTIVITY_PAUSE],
])('%s during %s pause', (tabName, _kind, options) => {
  it('shows the resume date', async () => {
    await renderApp(options);

    await pressControl(tabName, 'tab');

    expect(screen.getByText('Paused until 25 January')).toBeOnTheScreen();
  });

  it('ends the pause on Resume', async () => {
    const device = await renderApp(options);
    await pressControl(tabName, 'tab');

    await pressControl('Resume');

    expect(listPendingTimes(device)[0]).toBe('2027-01-11T08:50Z');
  });
});

import { screen } from '@testing-library/react-native';

import { buildActivity, buildDailyActivities } from '../builders';
import {
  fillField,
  getControl,
  openNewEditor,
  pressControl,
  pressControlTwice,
  pressSystemBack,
  renderApp,
  runUiTask,
} from '../support/renderApp';
import { listPendingTimes } from '../support/startDevice';

async function openWorkEditor() {
  const device = await renderApp({ activities: [buildActivity()] });
  await pressControl('Edit Work, 09:00');
  return device;
}

async function saveAndReadActivity(device) {
  await pressControl('Save');
  return device.readUserData().activities[0];
}

describe('validation', () => {
  it.each([
    ['Intention', '  \n ', 'Write an intention, or reset to the template.'],
    ['Intention', 'a'.repeat(281), 'Shorten the intention to 280 characters.'],
    ['Name', 'a'.repeat(41), 'Shorten the name to 40 characters.'],
  ])(
    'disables Save and announces the reason for an invalid %s (%#)',
    async (label, text, reason) => {
      const device = await openNewEditor();

      await fillField(label, text);

      expect(getControl('Save')).toBeDisabled();
      expect(screen.getByRole('alert')).toHaveTextContent(reason);
      expect(device.services.screenReader.announcements).toEqual([reason]);
    },
  );

  it('requires a day', async () => {
    await renderApp({ activities: [buildActivity({ days: [1] })] });
    await pressControl('Edit Work, 09:00');

    await pressControl('Monday', 'checkbox');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  it('explains the limit of 50 activities instead of opening', async () => {
    await renderApp({
      activities: buildDailyActivities(50).map(activity => ({ ...activity, days: [3] })),
    });

    await pressControl('Add activity');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Nawa holds up to 50 activities. Delete one to add another.',
    );
  });
});

describe('saving', () => {
  it.each([
    ['Name', '   ', { customName: null }],
    ['Name', ' <b>A & B</b> ', { customName: '<b>A & B</b>' }],
    ['Intention', '🌙'.repeat(280), { intentionText: '🌙'.repeat(280), usesTemplate: false }],
  ])('stores the %s as typed, trimmed (%#)', async (label, text, expectedFields) => {
    const device = await openNewEditor();

    await fillField(label, text);

    expect(await saveAndReadActivity(device)).toMatchObject(expectedFields);
  });

  it('returns to the template on Reset', async () => {
    const device = await openNewEditor();
    await fillField('Intention', 'My own words');

    await pressControl('Reset to template');

    expect(await saveAndReadActivity(device)).toMatchObject({ usesTemplate: true });
  });

  it('stores a time only for the checked days in Per day mode', async () => {
    const device = await openNewEditor();
    await pressControl('Per day', 'radio');

    await pressControl('Tuesday', 'checkbox');
    await pressControl('Friday, 09:00');
    await pressControl('Hour 16', 'radio');
    await pressControl('Minute 30', 'radio');
    await pressControl('+1 min');
    await pressControl('Set');

    const { sameTime, perDayTimes } = await saveAndReadActivity(device);
    expect(sameTime).toBeNull();
    expect(perDayTimes).toEqual({ 1: '09:00', 3: '09:00', 4: '09:00', 5: '16:31' });
  });

  it.each([
    ['AM', '00:00'],
    ['PM', '12:00'],
  ])('stores 12 %s as %s', async (period, sameTime) => {
    const device = await openNewEditor({ uses24HourClock: false });
    await pressControl('Starts at 9:00 AM');

    await pressControl(period, 'radio');
    await pressControl('Hour 12', 'radio');
    await pressControl('Set');

    expect(await saveAndReadActivity(device)).toMatchObject({ sameTime });
  });

  it('stores one activity on a double tap', async () => {
    const device = await openNewEditor();

    await pressControlTwice('Save');

    expect(device.readUserData().activities).toHaveLength(1);
  });

  it('keeps the form and the old reminder when the write fails', async () => {
    const device = await openWorkEditor();
    await pressControl('30 min before', 'radio');
    device.failNextStorageWrite();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(getControl('30 min before', 'radio')).toBeChecked();
    expect(listPendingTimes(device)[0]).toBe('2027-01-11T08:50Z');
  });

  it.each([
    ['Allow exact alarms', ['exactAlarms']],
    ['Not now', []],
  ])(
    'asks for exact alarms after the first save, and leaves on "%s"',
    async (buttonName, expectedScreens) => {
      const device = await openNewEditor({ systemSettings: { exactAlarmsAllowed: false } });
      await fillField('Name', 'Office');
      await pressControl('Save');

      await pressControl(buttonName);

      expect(device.services.systemSettings.openedScreens).toEqual(expectedScreens);
      expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
    },
  );
});

describe('leaving', () => {
  it('asks on system back with unsaved changes', async () => {
    await openWorkEditor();
    await fillField('Name', 'Office');

    await pressSystemBack();

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  it('asks when a notification is tapped with unsaved changes', async () => {
    const device = await openWorkEditor();
    await fillField('Name', 'Office');

    await runUiTask(() => device.openToday());

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  it('closes only the sheet on system back', async () => {
    await openWorkEditor();
    await pressControl('Starts at 09:00');

    await pressSystemBack();

    expect(getControl('Edit activity', 'heading')).toBeOnTheScreen();
  });

  it('does not ask after a change was reverted', async () => {
    await openWorkEditor();
    await pressControl('Per day', 'radio');
    await pressControl('Same time', 'radio');

    await pressControl('Back');

    expect(getControl('Today', 'heading')).toBeOnTheScreen();
  });

  it('saves from the discard sheet', async () => {
    await openWorkEditor();
    await fillField('Name', 'Office');
    await pressControl('Back');

    await pressControl('Save');

    expect(getControl('Edit Office, 09:00')).toBeOnTheScreen();
  });

  it('disables Save in the discard sheet while the form is invalid', async () => {
    await openWorkEditor();
    await fillField('Intention', '');

    await pressControl('Back');

    expect(getControl('Save')).toBeDisabled();
  });

  it('deletes once after a double tap on the confirmation', async () => {
    const device = await openWorkEditor();
    await fillField('Name', 'Office');
    await pressControl('Delete activity');

    await pressControlTwice('Delete');

    expect(screen.getByText('No activities yet')).toBeOnTheScreen();
    expect(device.services.haptics.impactCount).toBe(1);
  });
});

it.each([
  ['2027-01-11T08:00Z', 'First reminder: today at 08:50'],
  ['2027-01-11T08:55Z', 'First reminder: tomorrow at 08:50'],
  ['2027-01-08T15:00Z', 'First reminder: Monday at 08:50'],
])('at %s says "%s"', async (now, text) => {
  await openNewEditor({ now });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("starts the weekdays on the region's first day", async () => {
  await openNewEditor({ regionCode: 'EG' });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Saturday');
});

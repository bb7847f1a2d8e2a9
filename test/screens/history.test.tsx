import { screen } from '@testing-library/react-native';

import { buildDailyActivity } from '../builders';
import { getControl, pressControl, renderApp, runUiTask } from '../support/renderApp';
import { pressLastNotification } from '../support/startDevice';

/** Simulates `dayCount` days from 11 January, with Done pressed on all but every fourth. */
async function openHistoryAfter(dayCount) {
  const device = await renderApp({ activities: [buildDailyActivity()] });
  await runUiTask(async () => {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
      await device.advanceClockTo(new Date(Date.UTC(2027, 0, 11 + dayIndex, 8, 51)).toISOString());
      if (dayIndex % 4 !== 0) {
        await pressLastNotification(device, 'done');
      }
    }
  });
  await pressControl('History');
  return device;
}

it('agrees with the pressed buttons on the last 30 of 40 days', async () => {
  await openHistoryAfter(40);

  const days = screen.getAllByRole('radio');

  expect(days).toHaveLength(30);
  expect(days[0]).toHaveAccessibleName('Thursday, 21 January: 1 of 1 done');
  expect(
    screen.getAllByRole('radio', { name: /0 of 1 done$/ }).map(day => days.indexOf(day)),
  ).toEqual([2, 6, 10, 14, 18, 22, 26]);
});

it('totals the done entries of the last 30 of 40 days', async () => {
  await openHistoryAfter(40);

  expect(screen.getByRole('summary')).toHaveTextContent('23activities begun with intention');
});

it('stores 30 past dates after 40 days', async () => {
  const device = await openHistoryAfter(40);

  expect(device.readUserData().occurrences.filter(({ date }) => date < '2027-02-19')).toHaveLength(
    30,
  );
});

describe('a missed entry that was pressed', () => {
  beforeEach(async () => {
    await openHistoryAfter(3);
    await pressControl(/^Monday, 11 January/, 'radio');
    await pressControl('Work: Missed', 'checkbox');
  });

  it('counts as done in the calendar', () => {
    expect(getControl('Monday, 11 January: 1 of 1 done', 'radio')).toBeChecked();
  });

  it('returns to missed on a second press', async () => {
    await pressControl('Work: Done', 'checkbox');

    expect(getControl('Work: Missed', 'checkbox')).toBeOnTheScreen();
  });
});

it('has an empty state', async () => {
  await renderApp();

  await pressControl('History');

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { openSettings, pressControl, pressSystemBack } from '../support/renderApp';

async function subtractOneDay() {
  await openSettings({ now: '2027-02-09T08:00Z' });
  await pressControl('Hijri date, 2 Ramadan');
  await pressControl('-1', 'radio');
}

it('shows the adjusted date in the sheet', async () => {
  await subtractOneDay();

  expect(screen.getByText('1 Ramadan 1448')).toBeOnTheScreen();
});

it('shows the adjusted date on Today', async () => {
  await subtractOneDay();

  await pressSystemBack();
  await pressControl('Today', 'tab');

  expect(screen.getByText('Tuesday, 9 February 2027 ·')).toBeOnTheScreen();
  expect(screen.getByText('1 Ramadan 1448')).toBeOnTheScreen();
});

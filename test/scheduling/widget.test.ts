import { buildActivity } from '../builders';
import { startDevice } from '../support/startDevice';

it('moves to the next activity after a delivery while the app is not running', async () => {
  const device = await startDevice({
    activities: [buildActivity(), buildActivity({ category: 'family', sameTime: '18:00' })],
  });
  await device.killApp();

  await device.advanceClockTo('2027-01-11T08:50Z');

  expect(device.getWidgetContent().reminder).toMatchObject({
    dayLabel: 'TODAY',
    name: 'Family',
    time: '17:50',
  });
});

it('updates the day on its timer', async () => {
  const device = await startDevice({ now: '2027-01-11T20:00Z', activities: [buildActivity()] });
  await device.killApp();
  await device.advanceClockTo('2027-01-12T00:20Z');
  expect(device.getWidgetContent().reminder.dayLabel).toBe('TOMORROW');

  await device.runWidgetTimer();

  expect(device.getWidgetContent().reminder.dayLabel).toBe('TODAY');
});

it('shows the first reminder after a pause', async () => {
  const device = await startDevice({
    activities: [buildActivity()],
    settings: { pausedUntil: '2027-01-23' },
  });

  expect(device.getWidgetContent().reminder).toMatchObject({
    dayLabel: '25 JANUARY',
    time: '08:50',
  });
});

it('follows the language of the app', async () => {
  const device = await startDevice({ settings: { locale: 'ar' } });

  expect(device.getWidgetContent()).toMatchObject({
    direction: 'rtl',
    reminder: null,
    emptyText: 'لا تذكيرات قادمة',
  });
});

it.each([
  ['system', '#EAEFF9', '#080C1C'],
  ['dark', '#080C1C', '#080C1C'],
])('uses the theme with the %s appearance', async (appearance, light, dark) => {
  const device = await startDevice({ settings: { theme: 'layl', appearance } });

  expect(device.getWidgetContent().colors).toMatchObject({
    light: { background: light },
    dark: { background: dark },
  });
});

it('asks to open the app when the data is unreadable', async () => {
  const device = await startDevice({ storedText: '{' });

  await device.runWidgetTimer();

  expect(device.getWidgetContent().emptyText).toBe('Open Nawa to see your reminders');
});

import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { buildActivity } from '../builders';
import { pressControl, renderApp, runUiTask } from '../support/renderApp';

/** A component that renders again passes new props objects to the elements that it returns. */
function listElements() {
  return screen.UNSAFE_root.findAll(() => true);
}

function isInsideCountdown(element) {
  return (
    element !== null && (element.type.name === 'Countdown' || isInsideCountdown(element.parent))
  );
}

it.each([
  ['2027-01-11T08:00:01Z', '00:49:59'],
  ['2027-01-11T08:01:00Z', '00:49:00'],
])('re-renders only the countdown on the tick at %s', async (instant, expectedText) => {
  const device = await renderApp({ activities: [buildActivity()] });
  const previousProps = new Set(listElements().map(element => element.props));

  await runUiTask(() => device.advanceClockTo(instant));

  const rendered = listElements().filter(element => !previousProps.has(element.props));
  expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
  expect(new Set(rendered.map(isInsideCountdown))).toEqual(new Set([true]));
});

it('renders nothing on a tick while Today is hidden', async () => {
  const handleRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={handleRender}>
      {children}
    </Profiler>
  );
  const device = await renderApp({ activities: [buildActivity()] }, { wrapper });
  await pressControl('Settings', 'tab');
  handleRender.mockClear();

  await runUiTask(() => device.advanceClockTo('2027-01-11T08:00:01Z'));

  expect(handleRender).not.toHaveBeenCalled();
});

it('is current when Today is shown again', async () => {
  const device = await renderApp({ activities: [buildActivity()] });
  await pressControl('Settings', 'tab');
  await runUiTask(() => device.advanceClockTo('2027-01-11T08:00:20Z'));

  await pressControl('Today', 'tab');

  expect(screen.getByRole('timer')).toHaveTextContent('00:49:40');
});

it('gives screen readers a label that does not change each second', async () => {
  const device = await renderApp({ activities: [buildActivity()] });

  await runUiTask(() => device.advanceClockTo('2027-01-11T08:00:01Z'));

  expect(screen.getByRole('timer')).toHaveAccessibleName('Reminder: Today, 08:50');
  expect(device.services.screenReader.announcements).toEqual([]);
});

it('reads left to right with Latin digits in Urdu', async () => {
  await renderApp({
    now: '2027-01-11T07:47:57Z',
    activities: [buildActivity()],
    settings: { locale: 'ur' },
  });

  expect(screen.getByText('01:02:03')).toHaveStyle({ writingDirection: 'ltr' });
});

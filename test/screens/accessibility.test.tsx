import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { buildActivity } from '../builders';
import { pressControl, renderApp } from '../support/renderApp';

const MAIN = {
  activities: [buildActivity(), buildActivity({ category: 'sleep', pausedUntil: '2027-01-20' })],
  systemSettings: {
    exactAlarmsAllowed: false,
    batteryOptimized: true,
    powerManagerVendor: 'Xiaomi',
  },
};
const SETTINGS = ['Settings', 'tab'];
const EDITOR = ['Edit Work, 09:00'];

const SCREENS = [
  ['Today', MAIN, []],
  ['History', MAIN, [['History']]],
  ['Activities', MAIN, [['Activities', 'tab']]],
  ['the editor', MAIN, [EDITOR]],
  ['the Per day editor', MAIN, [EDITOR, ['Per day', 'radio']]],
  ['the time sheet', MAIN, [EDITOR, ['Starts at 09:00']]],
  ['the discard sheet', MAIN, [EDITOR, ['Study', 'radio'], ['Back']]],
  ['the pause sheet', MAIN, [EDITOR, ['Pause reminders']]],
  ['Settings', MAIN, [SETTINGS]],
  ...[
    'Language',
    'Hijri date',
    'Theme',
    'Reminder health',
    'Export data',
    'Delete all data',
    'About',
  ].map(rowName => [rowName, MAIN, [SETTINGS, [rowName]]]),
  ['the language step', { storedText: null }, []],
  ['the theme step', { storedText: null }, [['Continue']]],
  ['the permission step', { storedText: null }, [['Continue'], ['Continue']]],
  ['data recovery', { storedText: '{' }, []],
];

const STATE_NAMES = { radio: 'checked', checkbox: 'checked', switch: 'checked', tab: 'selected' };

/** Finds controls by their touch handler, so that one without a role is found too. */
function listPressables() {
  return screen.root.findAll(
    element =>
      element.type === 'View' && element.props.onClick && !isHiddenFromAccessibility(element),
  );
}

function describeControl({ props }) {
  const role = props.role ?? props.accessibilityRole;
  const hasState =
    !(role in STATE_NAMES) || props.accessibilityState[STATE_NAMES[role]] !== undefined;
  return { role, label: props.accessibilityLabel, hasState };
}

describe.each(SCREENS)('%s', (_name, options, presses) => {
  beforeEach(async () => {
    await renderApp(options);
    for (const [name, role] of presses) {
      await pressControl(name, role);
    }
  });

  it('gives every control a role, a label and its state', () => {
    const controls = listPressables().map(describeControl);

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label, hasState }) => !role || !label || !hasState)).toEqual(
      [],
    );
  });

  it('has a heading', () => {
    expect(screen.getAllByRole('heading')).not.toEqual([]);
  });
});

it('hides the screen behind a sheet from TalkBack', async () => {
  await renderApp(MAIN);
  await pressControl(...SETTINGS);

  await pressControl('Export data');

  const hiddenViews = screen.root.findAll(
    element => element.type === 'View' && element.props['aria-hidden'],
  );
  expect(hiddenViews[0]).toContainElement(
    screen.getByText('Import data', { includeHiddenElements: true }),
  );
});

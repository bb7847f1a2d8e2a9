import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { buildActivity } from '@test/builders';
import { startDevice } from '@test/support/startDevice';

import { renderHomeWidget } from '../renderHomeWidget';

const WIDE = { width: 350, height: 130 };
const SMALL = { width: 170, height: 160 };
const INTENTION = 'I intend to work honestly and well, for the sake of Allah.';

/** Returns the tree that the library passes to Android. */
async function buildTree(size, options) {
  const device = await startDevice({ activities: [buildActivity()], ...options });
  return buildWidgetTree(renderHomeWidget(device.getWidgetContent(), size).light);
}

function listTextProps({ type, props, children }) {
  return type === 'TextWidget' ? [props] : children.flatMap(listTextProps);
}

function listTexts(tree) {
  return listTextProps(tree).map(({ text }) => text);
}

it.each([
  ['wide', WIDE, {}, [expect.any(String), 'TODAY', 'Work', '08:50', INTENTION]],
  [
    'wide 12-hour',
    WIDE,
    { uses24HourClock: false },
    [expect.any(String), 'TODAY', 'Work', '8:50', 'AM', INTENTION],
  ],
  ['small', SMALL, {}, ['TODAY', '08:50', 'Work', INTENTION]],
  ['empty', SMALL, { activities: [] }, ['No reminders coming up']],
])('draws the %s widget', async (_name, size, options, expectedTexts) => {
  expect(listTexts(await buildTree(size, options))).toEqual(expectedTexts);
});

it('truncates the intention to two lines', async () => {
  expect(listTextProps(await buildTree(WIDE)).at(-1)).toMatchObject({
    maxLines: 2,
    truncate: 'END',
  });
});

it('puts the time at the left in Arabic', async () => {
  expect(listTexts(await buildTree(WIDE, { settings: { locale: 'ar' } }))[0]).toBe('08:50');
});

it('is one labelled link to Today', async () => {
  expect((await buildTree(WIDE)).props).toMatchObject({
    accessibilityLabel: `Next reminder: Work, TODAY, 08:50. ${INTENTION}`,
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'nawa://today' },
  });
});

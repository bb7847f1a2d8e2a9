import { readProjectFile } from '@test/support/projectFiles';

import { parseUserData } from '../parseUserData';

// These fixtures are frozen: every later release must open them unchanged.
const STORAGE_TEXT = readProjectFile('test/fixtures/storage-v1.json');
const EXPORT_TEXT = readProjectFile('test/fixtures/export-v1.json');

function editExport(edit) {
  const json = JSON.parse(EXPORT_TEXT);
  edit(json);
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it('opens a version 1 storage document whole', () => {
  expect(parseUserData(STORAGE_TEXT)).toEqual({ userData: JSON.parse(STORAGE_TEXT) });
});

it.each([
  ['no change', EXPORT_TEXT],
  ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
  ['CRLF line endings', EXPORT_TEXT.replaceAll('\n', '\r\n')],
  ['tabs and reordered keys', JSON.stringify(JSON.parse(EXPORT_TEXT), reverseKeys, '\t')],
  ['an added key', editExport(json => (json.activities[0].note = 'added'))],
])('opens a version 1 export whole with %s', (_name, text) => {
  expect(parseUserData(text)).toEqual({
    userData: { ...JSON.parse(EXPORT_TEXT), exportedAt: undefined },
  });
});

it('opens data without the pause and Hijri fields', () => {
  const text = JSON.stringify(JSON.parse(EXPORT_TEXT), (key, value) =>
    ['pausedUntil', 'hijriOffsetDays'].includes(key) ? undefined : value,
  );

  const { userData } = parseUserData(text);

  expect(userData.settings).toMatchObject({ pausedUntil: null, hijriOffsetDays: 0 });
  expect(userData.activities).toMatchObject([{ pausedUntil: null }, { pausedUntil: null }]);
});

it.each([
  ['invalidActivity', 'leadMinutes', json => (json.activities[0].leadMinutes = 7)],
  ['invalidActivity', 'category', json => (json.activities[0].category = 'travel')],
  ['invalidActivity', 'days', json => (json.activities[0].days = [])],
  ['invalidActivity', 'days.0', json => (json.activities[0].days = [7])],
  ['invalidActivity', 'sameTime', json => (json.activities[0].sameTime = null)],
  ['invalidActivity', 'intentionText', json => (json.activities[0].intentionText = ' ')],
  ['invalidActivity', 'perDayTimes', json => (json.activities[1].perDayTimes = {})],
  ['invalidField', 'activities.1', json => (json.activities[1] = null)],
  ['invalidField', 'schemaVersion', json => (json.schemaVersion = '1')],
  ['invalidField', 'settings.locale', json => (json.settings.locale = 'xx')],
  ['invalidField', 'occurrences.0.date', json => (json.occurrences[0].date = '2027-02-30')],
  [
    'duplicateOccurrence',
    'occurrences.1',
    json => (json.occurrences[1].id = json.occurrences[0].id),
  ],
  [
    'duplicateOccurrence',
    'occurrences.1',
    json => (json.occurrences[1].date = json.occurrences[0].date),
  ],
])('reports %s at %s (%#)', (reason, field, edit) => {
  expect(parseUserData(editExport(edit))).toMatchObject({ failure: { reason, field } });
});

it.each([
  ['notJson', ''],
  ['notJson', EXPORT_TEXT.slice(0, -20)],
  ['notNawa', 'null'],
  ['notNawa', '[]'],
  ['notNawa', '{"schemaVersion": 6, "chats": []}'],
  ['notNawa', '{"activities": [{"type": "run"}]}'],
  ['newerVersion', editExport(json => (json.schemaVersion = 2))],
])('reports %s (%#)', (reason, text) => {
  expect(parseUserData(text)).toEqual({ failure: { reason } });
});

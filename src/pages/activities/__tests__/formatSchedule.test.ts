import { createFormatter, getTranslator } from '@/shared/i18n';
import { buildActivity } from '@test/builders';

import { formatSchedule } from '../formatSchedule';

const LOCALIZATION = { ...createFormatter('en', true), weekdays: [1, 2, 3, 4, 5, 6, 0] };

it.each([
  ['Every day · 09:00', { days: [0, 1, 2, 3, 4, 5, 6] }],
  ['Fri–Sun · 09:00', { days: [0, 5, 6] }],
  ['Sat, Sun · 09:00', { days: [0, 6] }],
  ['Mon, Wed, Fri · 09:00', { days: [1, 3, 5] }],
  [
    'Wed 18:00 · Fri 16:30',
    { scheduleMode: 'perDay', days: [3, 5], perDayTimes: { 3: '18:00', 5: '16:30' } },
  ],
])('formats "%s"', (expectedText, fields) => {
  expect(formatSchedule(buildActivity(fields), LOCALIZATION, getTranslator('en'))).toBe(
    expectedText,
  );
});

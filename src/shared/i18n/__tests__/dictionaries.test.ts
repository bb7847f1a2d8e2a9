import { SCRIPT_FONTS } from '@/shared/theme';
import { listMissingGlyphs } from '@test/support/listMissingGlyphs';
import { listProjectFiles, readProjectFile } from '@test/support/projectFiles';

import { LOCALE_INFO, LOCALES } from '../locales';
import { getTranslator } from '../translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const SCREEN_TITLE_KEYS = [
  'about.title',
  'activities.title',
  'editor.editTitle',
  'editor.newTitle',
  'health.title',
  'history.title',
  'onboarding.permissionTitle',
  'onboarding.themeTitle',
  'settings.language',
  'settings.title',
  'theme.title',
  'today.title',
];

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function readDictionary(locale) {
  return Object.fromEntries(
    listEntries(JSON.parse(readProjectFile(`src/shared/i18n/locales/${locale}.json`))),
  );
}

/** A form for zero, one or two may spell its number out. */
function listPlaceholders(key, text) {
  const names = Array.from(text.matchAll(/{{(.*?)}}/g), match => match[1]).sort();
  return /_(zero|one|two)$/.test(key) ? names.filter(name => name !== 'count') : names;
}

const english = readDictionary('en');

it('uses every key in the source', () => {
  const source = listProjectFiles('src', /^(?!.*__tests__).*\.tsx?$/)
    .map(readProjectFile)
    .join('\n');
  // A template literal such as `category.${category}` uses every key that fits its pattern.
  const patterns = Array.from(
    source.matchAll(/['`]([a-zA-Z]+\.(?:[\w.]|\${[\w.]+})+)['`]/g),
    ([, literal]) => new RegExp(`^${literal.replace(/\${.*?}/g, '\\w+').replaceAll('.', '\\.')}$`),
  );

  const unusedKeys = Object.keys(english).filter(
    key => !patterns.some(pattern => pattern.test(key.replace(PLURAL_SUFFIX, ''))),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LOCALES)('%s', locale => {
  const dictionary = readDictionary(locale);
  const fonts = SCRIPT_FONTS[LOCALE_INFO[locale].script];

  it('has exactly the English keys, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(new Set(Object.keys(dictionary))).toEqual(new Set(expectedKeys));
  });

  it('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(dictionary).filter(key => {
      const englishText = english[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        listPlaceholders(key, dictionary[key]).join() !== listPlaceholders(key, englishText).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it.each(['regular', 'bold'])('has every character in its %s font', face => {
    const text =
      Object.values(dictionary).join('') + LOCALE_INFO[locale].nativeName + '0123456789·–';

    expect(listMissingGlyphs(fonts[face], text + text.toLocaleUpperCase(locale))).toEqual([]);
  });

  it('has every character of the screen titles in its title font', () => {
    expect(
      listMissingGlyphs(fonts.title, SCREEN_TITLE_KEYS.map(key => dictionary[key]).join('')),
    ).toEqual([]);
  });
});

it.each([
  ['ar', 1, 'يوم واحد'],
  ['ar', 2, 'يومان'],
  ['ar', 3, '3 أيام'],
  ['ar', 11, '11 يومًا'],
  ['ar', 100, '100 يوم'],
  ['ru', 21, '21 день'],
  ['ru', 25, '25 дней'],
])(
  'selects the %s plural form for %i without a native Intl.PluralRules',
  (locale, count, expectedText) => {
    expect(Intl.PluralRules.polyfill).toBe(true);
    expect(getTranslator(locale)('pause.days', { count })).toBe(expectedText);
  },
);

it.each(['<b>A & B</b>', '{{time}}', '$t(common.save)', "$& $' $1"])(
  'interpolates the name %s as plain text',
  name => {
    expect(getTranslator('en')('occurrence.edit', { name, time: '09:00' })).toBe(
      `Edit ${name}, 09:00`,
    );
  },
);

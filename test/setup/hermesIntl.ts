/** `Intl` constructors that Node has and Hermes lacks. Tests run without them. */
const UNSUPPORTED_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

for (const name of UNSUPPORTED_CONSTRUCTORS) {
  Reflect.deleteProperty(Intl, name);
}

export { createFormatter } from './formatter';
export { LOCALE_INFO, LOCALES, selectLocale, type Locale } from './locales';
export { LocalizationProvider, useLocalization, type Localization } from './LocalizationProvider';
export { getTranslator } from './translator';

// Hermes has no `Intl.PluralRules`; without it i18next selects wrong plural forms silently.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type ResourceKey, type TFunction } from 'i18next';

import { memoizeByKey } from '@/shared/lib';

import type { Locale } from './locales';
import ar from './locales/ar.json';
import bn from './locales/bn.json';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import id from './locales/id.json';
import ms from './locales/ms.json';
import ru from './locales/ru.json';
import tr from './locales/tr.json';
import ur from './locales/ur.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DICTIONARIES: Record<Locale, ResourceKey> = { en, ar, ur, id, bn, tr, ms, fr, ru, de };

/**
 * Returns the i18next instance of `locale`. An instance never changes language, so background
 * code and the UI share no mutable language state.
 */
export const getI18n = memoizeByKey((locale: Locale): I18n => {
  const instance = createInstance();
  // With inline resources, `init` completes synchronously.
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: DICTIONARIES[locale] } },
    interpolation: { escapeValue: false },
  });
  return instance;
});

export function getTranslator(locale: Locale): TFunction {
  return getI18n(locale).t;
}

import type { Direction, Script } from '@/shared/lib';

export const LOCALES = ['en', 'ar', 'ur', 'id', 'bn', 'tr', 'ms', 'fr', 'ru', 'de'] as const;
export type Locale = (typeof LOCALES)[number];

export interface LocaleInfo {
  nativeName: string;
  direction: Direction;
  script: Script;
}

export const LOCALE_INFO: Record<Locale, LocaleInfo> = {
  en: { nativeName: 'English', direction: 'ltr', script: 'latin' },
  ar: { nativeName: 'العربية', direction: 'rtl', script: 'arabic' },
  ur: { nativeName: 'اردو', direction: 'rtl', script: 'arabic' },
  id: { nativeName: 'Indonesia', direction: 'ltr', script: 'latin' },
  bn: { nativeName: 'বাংলা', direction: 'ltr', script: 'bengali' },
  tr: { nativeName: 'Türkçe', direction: 'ltr', script: 'latin' },
  ms: { nativeName: 'Melayu', direction: 'ltr', script: 'latin' },
  fr: { nativeName: 'Français', direction: 'ltr', script: 'latin' },
  ru: { nativeName: 'Русский', direction: 'ltr', script: 'latin' },
  de: { nativeName: 'Deutsch', direction: 'ltr', script: 'latin' },
};

function isLocale(languageCode: string): languageCode is Locale {
  return languageCode in LOCALE_INFO;
}

/** Returns the first supported entry of `languageCodes`, or English. */
export function selectLocale(languageCodes: string[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}

import { z } from 'zod/v3';

import { LOCALES, type Locale } from '@/shared/i18n';
import { createNumberEnumSchema, instantSchema, localDateSchema } from '@/shared/lib';
import { APPEARANCES, THEME_NAMES } from '@/shared/theme';

export const SCHEMA_VERSION = 1;

export const HIJRI_OFFSETS = [-2, -1, 0, 1, 2] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  appearance: z.enum(APPEARANCES),
  locale: z.enum(LOCALES),
  onboarded: z.boolean(),
  lastUpdateCheck: instantSchema.nullable(),
  dismissedVersion: z.string().nullable(),
  pausedUntil: localDateSchema.nullable().default(null),
  hijriOffsetDays: createNumberEnumSchema(HIJRI_OFFSETS).default(0),
  schemaVersion: z.literal(SCHEMA_VERSION),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(locale: Locale): Settings {
  return {
    theme: 'fajr',
    appearance: 'system',
    locale,
    onboarded: false,
    lastUpdateCheck: null,
    dismissedVersion: null,
    pausedUntil: null,
    hijriOffsetDays: 0,
    schemaVersion: SCHEMA_VERSION,
  };
}

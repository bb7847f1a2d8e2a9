import { z } from 'zod/v3';

import { settingsSchema } from '@/entities/settings';

const deviceOptionsSchema = z.object({
  now: z.coerce.date().optional(),
  timeZone: z.string().default(Intl.DateTimeFormat().resolvedOptions().timeZone),
  data: z.enum(['empty', 'sample']).optional(),
  platform: z.enum(['android', 'ios']).default('android'),
  region: z.string().default('GB'),
  clock: z.enum(['12', '24']).default('24'),
});

const settingsOptionsSchema = settingsSchema
  .pick({ locale: true, theme: true, appearance: true })
  .partial();

export interface UrlOptions extends z.infer<typeof deviceOptionsSchema> {
  settings: z.infer<typeof settingsOptionsSchema>;
}

export function parseUrlOptions(search: string): UrlOptions {
  const parameters = Object.fromEntries(new URLSearchParams(search));
  return {
    ...deviceOptionsSchema.parse(parameters),
    settings: settingsOptionsSchema.parse(parameters),
  };
}

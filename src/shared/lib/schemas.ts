import { z } from 'zod/v3';

export const localDateSchema = z.string().date();
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
// `z.string().datetime()` compiles this pattern again for every value.
export const instantSchema = z.string().regex(z.datetimeRegex({ offset: true }));

/** Returns a schema that accepts exactly the numbers in `values`. */
export function createNumberEnumSchema<Value extends number>(
  values: readonly Value[],
): z.ZodType<Value> {
  return z.custom<Value>(value => values.includes(value));
}

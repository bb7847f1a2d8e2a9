import { z } from 'zod/v3';

export const localDateSchema = z.string().date();
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const instantSchema = z.string().datetime({ offset: true });

/** Returns a schema that accepts exactly the numbers in `values`. */
export function createNumberEnumSchema<Value extends number>(
  values: readonly Value[],
): z.ZodType<Value> {
  return z.custom<Value>(value => values.includes(value));
}

import { validate as isValidVersion } from 'compare-versions';
import { z } from 'zod/v3';

/** The content of `latest.json`. */
export const latestReleaseSchema = z.object({
  version: z.string().refine(isValidVersion),
  storeUrl: z.string(),
});

export type LatestRelease = z.infer<typeof latestReleaseSchema>;

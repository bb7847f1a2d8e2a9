import type { ColorToken } from '@/shared/theme';

import type { DaySummary } from './summarizeHistory';

interface Shade {
  fill: ColorToken;
  text: ColorToken;
}

/** The steps skip mid-tones, on which neither theme colour reaches a contrast of 4.5:1. */
const DAY_SHADES = {
  nothingPlanned: { fill: 'fillLight', text: 'textSecondary' },
  noneDone: { fill: 'fillMedium', text: 'foreground' },
  someDone: { fill: 'fillStrong', text: 'foreground' },
  mostDone: { fill: 'textSecondary', text: 'background' },
  allDone: { fill: 'foreground', text: 'background' },
} satisfies Record<string, Shade>;

export function getDayShade({ doneCount, totalCount }: DaySummary): Shade {
  if (doneCount === 0) {
    return totalCount === 0 ? DAY_SHADES.nothingPlanned : DAY_SHADES.noneDone;
  }
  if (doneCount === totalCount) {
    return DAY_SHADES.allDone;
  }
  return doneCount > totalCount / 2 ? DAY_SHADES.mostDone : DAY_SHADES.someDone;
}

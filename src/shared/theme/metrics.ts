/** Distances on the 4 dp grid. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { control: 8, card: 12, sheet: 16 } as const;

export const PAGE_MARGIN = 20;
export const BORDER_WIDTH = 2;
export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET_SIZE = 48;
export const ICON_SIZE = 24;
export const BADGE_SIZE = 40;
export const ADD_BUTTON_SIZE = 56;
export const LAUNCH_MARK_SIZE = 112;

/** Width of the centred content column on tablets. */
export const MAX_CONTENT_WIDTH = 560;

export const ANIMATION_DURATION_MS = 200;

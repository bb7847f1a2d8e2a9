/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = `#${string}`;

const MAX_CHANNEL_VALUE = 255;
const HEX_RADIX = 16;

/** Appends the alpha channel for `opacity` (0 to 1) to an opaque `color`. */
export function applyOpacity(color: HexColor, opacity: number): HexColor {
  const alpha = Math.round(opacity * MAX_CHANNEL_VALUE).toString(HEX_RADIX);
  return `${color}${alpha.padStart(2, '0').toUpperCase()}`;
}

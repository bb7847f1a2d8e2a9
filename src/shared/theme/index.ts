export * from './fonts';
export * from './icons';
export * from './metrics';
export * from './palettes';
export * from './PaletteProvider';
export * from './typography';

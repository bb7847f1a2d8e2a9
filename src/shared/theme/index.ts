export * from './fonts';
export * from './icons';
export * from './metrics';
export * from './palettes';

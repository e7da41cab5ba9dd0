export * from './color-scheme';
export * from './palettes';
export * from './tokens';

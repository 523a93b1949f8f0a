export * from './textStyles';
export * from './metrics';
export * from './palette';
export * from './usePalette';

export type * from './components';
export * from './errors';
export * from './mapRegion';
export * from './PlatformContext';
export type * from './services';

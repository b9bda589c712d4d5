export * from './createDataLayer';

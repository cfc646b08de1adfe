export * from './reportTarget';

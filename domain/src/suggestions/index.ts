export * from './suggestBooks';

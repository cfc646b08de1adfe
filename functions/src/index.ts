import './lib/globalOptions';

export * from './accounts';
export * from './books';
export * from './chat';
export * from './clock';
export { downloadData } from './data-download/downloadData';
export * from './clubs';
export * from './deletion';
export * from './events';
export { importBooks } from './library-import/importBooks';
export * from './moderation';
export * from './reading-list';
export * from './reviews';
export * from './rooms';
export * from './social';
export { getChanges } from './sync/getChanges';
export * from './web';

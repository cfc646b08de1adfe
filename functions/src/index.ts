import './lib/globalOptions';

export * from './accounts';
export * from './books';
export * from './chat';
export * from './clock';
export { downloadData } from './data-download/downloadData';
export * from './clubs';
export * from './deletion';
export * from './events';
export * from './moderation';
export * from './reading-list';
export * from './reviews';
export * from './rooms';
export * from './social';
export * from './web';

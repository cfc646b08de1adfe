import './lib/globalOptions';

export * from './accounts';
export * from './books';
export * from './chat';
export * from './clock';
export * from './deletion';
export * from './events';
export * from './moderation';
export * from './reading-list';
export * from './rooms';
export * from './social';
export * from './web';

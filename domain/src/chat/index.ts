export * from './message';
export * from './messageRateLimit';
export * from './outgoingMessage';
export * from './position';
export * from './reaction';
export * from './readingProgress';

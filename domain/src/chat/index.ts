export * from './message';
export * from './outgoingMessage';
export * from './reaction';
export * from './spoilers';

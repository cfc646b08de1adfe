export * from './message';
export * from './reaction';
export * from './spoilers';

export * from './levels';
export * from './starEvent';

export * from './contentWarnings';
export * from './contracts';
export * from './publicEntry';

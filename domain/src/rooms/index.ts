export * from './contracts';
export * from './room';
export * from './roomFields';
export * from './roomSearch';

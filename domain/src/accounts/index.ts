export * from './contracts';
export * from './handle';
export * from './publicProfile';
export * from './signInCode';
export * from './user';

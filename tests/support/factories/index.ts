// Valid documents in their parsed form. Every default id is unique, as tests share one database.
export * from './books';
export * from './events';
export * from './ids';
export * from './rooms';
export * from './social';
export * from './users';

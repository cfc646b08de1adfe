export * from './containsContactDetails';
export * from './contracts';
export * from './reportForm';
export * from './reportTarget';
export * from './slurs';

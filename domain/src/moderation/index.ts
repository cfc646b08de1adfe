export * from './cleanText';
export * from './containsContactDetails';
export * from './contracts';
export * from './moderationAction';
export * from './moderationCase';
export * from './reportForm';
export * from './reportTarget';
export * from './slurs';

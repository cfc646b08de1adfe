export * from './block';
export * from './feedItem';
export * from './follow';

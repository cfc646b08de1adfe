export * from './createSearchIndex';
export * from './forEachInSlices';
export * from './normalizeSearchText';
export * from './searchPrefixes';
export * from './tokenizeSearchText';

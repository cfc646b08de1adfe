export * from './buildSearchIndex';
export * from './forEachInSlices';
export * from './IndexFormat';
export * from './normalizeSearchText';
export * from './openSearchIndex';
export { RELEVANCE } from './rankMatches';
export * from './searchPrefixes';
export * from './tokenizeSearchText';

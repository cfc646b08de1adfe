export * from './book';
export * from './catalogFile';
export * from './createBookId';
export * from './createBookMatcher';
export * from './createCatalog';
export * from './genres';

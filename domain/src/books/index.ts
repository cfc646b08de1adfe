export * from './book';
export * from './bookCover';
export * from './catalogFile';
export * from './createBookId';
export * from './createBookMatcher';
export * from './createCatalog';
export * from './customBook';
export * from './genres';

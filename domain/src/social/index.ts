export * from './activity';
export * from './block';
export * from './contracts';
export * from './feedItem';
export * from './follow';
export * from './handleSearch';
export * from './listEntryWrite';
export * from './readerSuggestion';

/** The whole file is unusable. The reader sees `message`. */
export class LibraryFileError extends Error {
  override name = 'LibraryFileError';
}

/** One row is unusable. The reader sees `message` as the row's reason. */
export class LibraryRowError extends Error {
  override name = 'LibraryRowError';
}

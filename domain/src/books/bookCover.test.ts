import { findCoverPhotoError } from './bookCover';

test.each([
  ['image/jpeg', 5_242_880, null],
  ['image/png', 1000, null],
  ['image/heic', 1000, null],
  ['image/jpeg', 5_242_881, 'too_large'],
  ['image/gif', 1000, 'unsupported_type'],
])('a photo of type %s and %d bytes gives %s', (mimeType, byteCount, expectedError) => {
  expect(findCoverPhotoError({ mimeType, byteCount })).toBe(expectedError);
});

import uuid from 'react-native-uuid';

/** Returns a random UUID v4, for ids only: it is not cryptographically random. */
export function createId(): string {
  return uuid.v4();
}

import { randomInt } from 'node:crypto';

// No vowels, and no digits, which `containsSlur` reads as letters, so an id never matches a slur.
const ID_ALPHABET = 'bcdhjmpqvwxz';

export function createUniqueId(prefix = 'id') {
  const letters = Array.from({ length: 12 }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]);
  return `${prefix}${letters.join('')}`;
}

export function createUniqueEmail() {
  return `${createUniqueId('reader')}@example.com`;
}

export function createUniqueHandle() {
  return createUniqueId('owl.');
}

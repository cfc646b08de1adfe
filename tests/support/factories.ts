// Valid documents in their parsed form. Every default id is unique, as tests share one database.
import { randomInt, randomUUID } from 'node:crypto';

import {
  type Book,
  calculateLevel,
  DEFAULT_USER_SETTINGS,
  getHandleId,
  type PublicProfile,
  publicProfileSchema,
  type User,
} from '@inkgrove/domain';

// No vowels, and no digits, which `containsSlur` reads as letters, so an id never matches a slur.
const ID_ALPHABET = 'bcdhjmpqvwxz';

export function createUniqueId(prefix = 'id') {
  const letters = Array.from({ length: 12 }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]);
  return `${prefix}${letters.join('')}`;
}

export function createUniqueEmail() {
  return `${createUniqueId('reader')}@example.com`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...DEFAULT_USER_SETTINGS,
    id: createUniqueId('user'),
    handle: createUniqueId('ana_'),
    isAnonymous: true,
    role: 'reader',
    stars: 0,
    level: calculateLevel(overrides.stars ?? 0),
    suspendedUntil: null,
    rateLimitedUntil: null,
    handleChangedAt: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildPublicProfile(user: User): PublicProfile {
  return publicProfileSchema.parse({
    ...user,
    handleKey: getHandleId(user.handle),
    followerCount: 0,
    followingCount: 0,
    wantCount: 0,
    readingCount: 0,
    readCount: 0,
  });
}

export function buildBook(overrides: Partial<Book> = {}): Book {
  return {
    id: randomUUID(),
    source: 'catalog',
    title: 'The Salt Orchard',
    author: 'Mara Ellison',
    year: 2019,
    genre: 'literary-fiction',
    totalPages: 300,
    hasCover: false,
    ...overrides,
  };
}

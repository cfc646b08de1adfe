import { randomUUID } from 'node:crypto';

import type { CreateCustomBookRequest } from '@inkgrove/domain';

import { createTestUser } from './createTestUser';
import { createUniqueId } from './factories';

export function buildCustomBookRequest(
  overrides: Partial<CreateCustomBookRequest> = {},
): CreateCustomBookRequest {
  return {
    bookId: randomUUID(),
    title: createUniqueId('Zine'),
    author: 'Mara Ellison',
    year: 2019,
    totalPages: 120,
    cover: null,
    ...overrides,
  };
}

/** Creates a custom book as a new user, and returns its request. */
export async function createTestCustomBook(overrides: Partial<CreateCustomBookRequest> = {}) {
  const request = buildCustomBookRequest(overrides);
  await (await createTestUser()).callFunction('createCustomBook', request);
  return request;
}

import type { CreateCustomBookRequest } from '@inkgrove/domain';

import { createTestUser } from './createTestUser';
import { buildCustomBookRequest } from './factories';

/** Creates a custom book as a new user, and returns its request. */
export async function createTestCustomBook(overrides: Partial<CreateCustomBookRequest> = {}) {
  const request = buildCustomBookRequest(overrides);
  await (await createTestUser()).callFunction('createCustomBook', request);
  return request;
}

import type { User } from '@inkgrove/domain';
import { httpsCallable } from 'firebase/functions';

import { createAccount } from '../../dev/seed/createAccount';
import { fileCleanup } from './cleanup';
import { buildUser, createUniqueEmail } from './factories';
import { closeFirebaseClient, createTestFirebaseClient, signInAs } from './testFirebaseClient';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

interface TestUserOptions extends Partial<User> {
  isLinked?: boolean;
  email?: string;
}

/** Creates an account in the emulators, anonymous by default, with a client signed in to it. */
export async function createTestUser({
  isLinked = false,
  email = createUniqueEmail(),
  ...overrides
}: TestUserOptions = {}) {
  const user = buildUser({ isAnonymous: !isLinked, ...overrides });
  await createAccount(user, email);

  const firebase = createTestFirebaseClient();
  fileCleanup.addTask(() => closeFirebaseClient(firebase));
  await signInAs(firebase, user.id);

  async function callFunction<Response = Record<string, unknown>>(
    name: string,
    data: unknown = {},
  ) {
    const result = await httpsCallable<unknown, Response>(firebase.functions, name)(data);
    return result.data;
  }

  return { ...user, uid: user.id, email, firebase, firestore: firebase.firestore, callFunction };
}

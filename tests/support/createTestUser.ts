import { httpsCallable } from 'firebase/functions';

import { fileCleanup } from './cleanup';
import { closeFirebaseClient, createTestFirebaseClient, signInAs } from './testFirebaseClient';
import { createStoredUser, type StoredUserOptions } from './users';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Creates an account in the emulators, anonymous by default, with a client signed in to it. */
export async function createTestUser(options?: StoredUserOptions) {
  const user = await createStoredUser(options);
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

  return { ...user, firebase, firestore: firebase.firestore, callFunction };
}

import { createRequire } from 'node:module';

import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

/** Runs a callable's handler in this process as `user`, without the Functions emulator. */
export function runCallable(
  callable: CallableFunction<unknown, Promise<unknown>>,
  user: { id: string },
  data: unknown,
) {
  return callable.run({ auth: { uid: user.id }, data } as CallableRequest);
}

/** Like `runCallable`, for the export `name` of the built functions. */
export function runBundledCallable(name: string, user: { id: string }, data: unknown) {
  return runCallable(createRequire(__filename)('../../functions/lib')[name], user, data);
}

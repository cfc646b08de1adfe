import type { User } from '@inkgrove/domain';

import type { SessionManager } from '@/lib/session/createSessionManager';

/** Call after a sign-in. `callback` does not run when the session fails to open. */
export function runWhenSessionOpens(
  { store }: SessionManager,
  callback: (user: User) => void,
): void {
  const unsubscribe = store.subscribe((state) => {
    if (state.status !== 'starting') {
      unsubscribe();
    }
    if (state.status === 'ready') {
      callback(state.session.userStore.getState());
    }
  });
}

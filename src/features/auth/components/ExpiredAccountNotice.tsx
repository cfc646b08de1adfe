import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { runInBackground } from '@/lib/reportError';
import type { ExpiredAccount } from '@/lib/session/createSessionManager';

/** Firebase Auth reads its stored credential only at start-up. */
function retryStoredSignIn(): void {
  runInBackground('reloadAppAsync', reloadAppAsync());
}

export function ExpiredAccountNotice({ account }: { account: ExpiredAccount }): ReactElement {
  const message = account.isAnonymous
    ? 'Your anonymous account couldn’t be opened. Only “Try again” keeps it: signing in or starting anew loses it for good.'
    : 'Your sign-in has expired or couldn’t be checked. Try again, or sign in with the same address.';
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: 'Try again', onPress: retryStoredSignIn }}
    />
  );
}

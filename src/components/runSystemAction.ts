import { reportError } from '@/lib/reportError';

import { showToast } from './toasts';

/** Shows `failureMessage` when a request to the operating system, such as opening a link, fails. */
export function runSystemAction(action: Promise<unknown>, failureMessage: string): void {
  action.catch((error: unknown) => {
    reportError('runSystemAction', error);
    showToast({ tone: 'error', message: failureMessage });
  });
}

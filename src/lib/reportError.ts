import { getErrorReason } from './getErrorReason';

/**
 * Logs an error that no screen shows. `operationName` names what failed.
 * Connection errors are left out: the offline state already reports them.
 */
export function reportError(operationName: string, error: unknown): void {
  if (getErrorReason(error) !== 'unreachable') {
    console.warn(`${operationName} failed:`, error);
  }
}

/** Reports the rejection of a promise that nothing awaits. */
export function runInBackground(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => reportError(operationName, error));
}

import { getErrorMessage } from '@/lib/errorMessages';

import { showToast } from './toasts';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorMessage(error) });
}

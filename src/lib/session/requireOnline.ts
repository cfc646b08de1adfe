import { AppError } from '@inkgrove/domain';

import type { Session } from './Session';

/** Call before a Firestore write that bypasses the outbox: offline, its promise would never settle. */
export function requireOnline(session: Session): void {
  if (!session.connectivity.getState().isOnline) {
    throw new AppError('unreachable', 'the device is offline');
  }
}

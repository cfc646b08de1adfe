import { leaveEventContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { requireUser } from '../lib/users';
import { requireEvent, requireNotEnded } from './eventDocuments';
import { releaseSeat } from './releaseSeat';

export const leaveEvent = createCallable(leaveEventContract, async ({ eventId }, uid) => {
  await requireUser(uid);
  // The attendance at `endsAt` decides the host's bonus, however late the job runs.
  requireNotEnded(await requireEvent(eventId));
  await releaseSeat(eventId, uid);
  return {};
});

import { cancelEventContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { requireUser } from '../lib/users';
import { cancelEventWithNotices } from './cancelEventWithNotices';
import { requireEvent, requireHost, requireNotEnded } from './eventDocuments';

export const cancelEvent = createCallable(cancelEventContract, async (request, uid) => {
  const { eventId, isThisDateOnly } = request;
  await requireUser(uid);
  const event = await requireEvent(eventId);
  requireHost(event, uid);
  requireNotEnded(event);
  await cancelEventWithNotices(eventId, isThisDateOnly);
  return {};
});

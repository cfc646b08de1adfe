import { updateEventContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { applyEventUpdate } from './applyEventUpdate';

export const updateEvent = createCallable(updateEventContract, async ({ eventId, input }, uid) => {
  await applyEventUpdate(eventId, input, uid);
  return {};
});

import { updateEventContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { applyEventUpdate } from './applyEventUpdate';

export const updateEvent = createCallable(updateEventContract, async (update, uid) => {
  await applyEventUpdate(update, uid);
  return {};
});

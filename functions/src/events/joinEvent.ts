import { joinEventContract } from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { reserveSeat } from './reserveSeat';

export const joinEvent = createCallable(joinEventContract, async (request, uid) => {
  await reserveSeat({ ...request, userId: uid });
  return {};
});

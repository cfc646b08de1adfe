import { getServerTimeContract } from '@inkgrove/domain';

import { createCallable } from './lib/createCallable';

export const getServerTime = createCallable(getServerTimeContract, () =>
  Promise.resolve({ serverTime: Date.now() }),
);

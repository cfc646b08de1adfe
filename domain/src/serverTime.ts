import { z } from 'zod';

import { emptyObjectSchema } from './schemas';

export const getServerTimeContract = {
  name: 'getServerTime',
  requestSchema: emptyObjectSchema,
  responseSchema: z.object({ serverTime: z.number() }),
};

import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const getIsGettingStartedDismissedStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'home/isGettingStartedDismissed', z.boolean(), false),
);

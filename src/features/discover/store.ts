import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

export const getDismissedBookIdsStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'discover/dismissedBookIds', z.array(z.string()), []),
);

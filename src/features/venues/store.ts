import { townSchema } from '@inkgrove/domain';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

/** The town in which the user looks for meetups. It is kept on the device only. */
export const getChosenTownStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'venues/chosenTown', townSchema.nullable(), null),
);

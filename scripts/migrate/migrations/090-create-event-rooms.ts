import { getEventRoomId } from '@inkgrove/domain';

import { writeEventRoom } from '../../../functions/src/events/eventRoom';
import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Create the conversation of each scheduled event',
  query: getCollection('events').where('status', '==', 'scheduled'),
  isOutdated: async ({ id }) => {
    const room = await getCollection('rooms').doc(getEventRoomId(id)).get();
    return !room.exists;
  },
  migrateDocument: ({ id }, transaction) => writeEventRoom(transaction, id),
};

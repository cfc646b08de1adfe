import { getHandleSkeleton } from '@inkgrove/domain';

import { getCollection } from '../../../functions/src/lib/documents';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Add the look-alike spelling to handles',
  query: getCollection('handles'),
  isOutdated: (reservation) => reservation.get('skeleton') !== getHandleSkeleton(reservation.id),
  migrateDocument: ({ id, ref }, transaction) =>
    transaction.update(ref, { skeleton: getHandleSkeleton(id) }),
};

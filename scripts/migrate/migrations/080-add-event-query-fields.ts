import { createEventQueryFields } from '@inkgrove/domain';
import { z } from 'zod';

import { firestore } from '../../../functions/src/lib/admin';
import type { Migration } from '../Migration';

const sourceFieldsSchema = z.object({
  title: z.string(),
  book: z.object({ title: z.string(), author: z.string() }).nullable(),
  venueLat: z.number().nullable(),
  venueLng: z.number().nullable(),
});

export const migration: Migration = {
  description: 'Add the fields for search and the map to scheduled events',
  query: firestore.collection('events').where('status', '==', 'scheduled'),
  isOutdated: (document) => document.get('searchKeys') === undefined,
  migrateDocument: (document, transaction) =>
    transaction.update(document.ref, {
      ...createEventQueryFields(sourceFieldsSchema.parse(document.data())),
    }),
};

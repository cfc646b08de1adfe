import { selectPublicFields } from '@inkgrove/domain';

import { getCollection } from '../../../functions/src/lib/documents';
import { parseListEntry } from '../../../functions/src/lib/parseListEntry';
import { findUser } from '../../../functions/src/lib/users';
import { hasPublicList, writePublicEntry } from '../../../functions/src/reviews/publicEntries';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Index the entries of public lists',
  query: getCollection('listEntries'),
  isOutdated: async (document) => {
    const fields = selectPublicFields(parseListEntry(document));
    return (
      fields !== null &&
      hasPublicList(await findUser(fields.userId)) &&
      !(await getCollection('publicEntries').doc(document.id).get()).exists
    );
  },
  migrateDocument: async (document, transaction) =>
    writePublicEntry(transaction, document, await findUser(document.get('userId'), transaction)),
};

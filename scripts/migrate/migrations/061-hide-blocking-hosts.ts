import { blockSchema } from '@inkgrove/domain';

import { getCollection, parseSnapshot } from '../../../functions/src/lib/documents';
import {
  getHiddenHostReference,
  hasHostedEvent,
  writeHiddenHost,
} from '../../../functions/src/social/hiddenHosts';
import type { Migration } from '../Migration';

export const migration: Migration = {
  description: 'Hide the events of hosts from the users they have blocked',
  query: getCollection('blocks'),
  isOutdated: async (document) => {
    const block = parseSnapshot(document, blockSchema);
    const { exists } = await getHiddenHostReference(block).get();
    return !exists && (await hasHostedEvent(block.blockerId));
  },
  migrateDocument: (document, transaction) =>
    writeHiddenHost(transaction, parseSnapshot(document, blockSchema)),
};

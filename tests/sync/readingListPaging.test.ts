import { serializeListEntry } from '@inkgrove/domain';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { getReadingListStore } from '@/features/reading-list/store';

import { createTestUser } from '../support/createTestUser';
import { buildListEntry } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { createRulesUser } from '../support/rules';
import { waitUntil } from '../support/waitUntil';

test('a first sync pages through a batch that shares one timestamp', async () => {
  const { session } = await openTestDevice(await createTestUser());
  // The rules project has no triggers; hundreds of trigger events would delay every other test.
  const { firestore } = await createRulesUser({ id: session.uid });
  const batch = writeBatch(firestore);
  for (let index = 0; index < 205; index++) {
    const entry = buildListEntry({ userId: session.uid, isImported: true });
    batch.set(
      doc(firestore, 'listEntries', entry.id),
      serializeListEntry(entry, serverTimestamp()),
    );
  }
  await batch.commit();

  const store = getReadingListStore({ ...session, firebase: { ...session.firebase, firestore } });

  await waitUntil(() => store.getState().isSynced);
  expect(store.getState().entries).toHaveLength(205);
});

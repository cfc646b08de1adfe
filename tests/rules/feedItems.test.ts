import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildFeedItem } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  getFirestoreAs,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const item = buildFeedItem({ userId: 'follower', actorId: 'actor' });

beforeAll(() => seedDocument(`feedItems/${item.id}`, item));

function getItemReference(uid: string | null, itemId = item.id) {
  return doc(getFirestoreAs(uid), 'feedItems', itemId);
}

function listFeed(uid: string | null) {
  const feedItems = collection(getFirestoreAs(uid), 'feedItems');
  return getDocs(query(feedItems, where('userId', '==', 'follower'), limit(20)));
}

test('the follower reads their own feed', async () => {
  await assertSucceeds(getDoc(getItemReference('follower')));
  await assertSucceeds(listFeed('follower'));
});

test.each(['actor', 'stranger', null])("uid %s cannot read the follower's feed", async (uid) => {
  await assertFails(getDoc(getItemReference(uid)));
  await assertFails(listFeed(uid));
});

test.each(['follower', 'actor'])('the %s cannot write a feed item', async (uid) => {
  await assertFails(setDoc(getItemReference(uid, 'new'), toStoredFields(item)));
  await assertFails(updateDoc(getItemReference(uid), { review: 'Edited.' }));
  await assertFails(deleteDoc(getItemReference(uid)));
});

test('an activity is closed to its actor', async () => {
  const activity = { actorId: 'actor', bookId: 'dune', action: 'finished', createdAt: Date.now() };
  await seedDocument('activities/actor_dune_finished', activity);
  const reference = doc(getFirestoreAs('actor'), 'activities/actor_dune_finished');

  await assertFails(getDoc(reference));
  await assertFails(setDoc(reference, toStoredFields(activity)));
});

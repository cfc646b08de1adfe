import {
  type PublicProfile,
  publicProfileSchema,
  type ReaderSuggestion,
  suggestReadersContract,
  type SuggestReadersRequest,
} from '@inkgrove/domain';
import { documentId, limit, orderBy, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToDocument, type Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

export const PROFILE_PAGE_SIZE = 20;

export function subscribeToProfile(
  { firebase }: Session,
  userId: string,
  observer: Observer<PublicProfile | null>,
): Unsubscribe {
  const reference = getDocumentReference(firebase, 'publicProfiles', userId);
  return subscribeToDocument(reference, publicProfileSchema, observer);
}

/** Keeps the order of `userIds`, which holds at most 30 ids, and omits deleted users. */
export async function fetchProfiles(
  { firebase }: Session,
  userIds: string[],
): Promise<PublicProfile[]> {
  if (userIds.length === 0) {
    return [];
  }
  const idQuery = query(
    getCollection(firebase, 'publicProfiles'),
    where(documentId(), 'in', userIds),
    limit(userIds.length),
  );
  const profiles = await fetchDocuments(idQuery, publicProfileSchema);
  return profiles.sort((first, second) => userIds.indexOf(first.id) - userIds.indexOf(second.id));
}

/** Matches the start of the handle, or of a word in it. */
export function searchProfiles(
  { firebase }: Session,
  searchKey: string,
  cursor: PageCursor,
): Promise<Page<PublicProfile>> {
  const prefixQuery = query(
    getCollection(firebase, 'publicProfiles'),
    where('handleSearchKeys', 'array-contains', searchKey),
    orderBy('handleKey'),
  );
  return fetchPage(prefixQuery, publicProfileSchema, PROFILE_PAGE_SIZE, cursor);
}

export async function fetchReaderSuggestions(
  { firebase }: Session,
  request: SuggestReadersRequest,
): Promise<ReaderSuggestion[]> {
  return (await callFunction(firebase, suggestReadersContract, request)).suggestions;
}

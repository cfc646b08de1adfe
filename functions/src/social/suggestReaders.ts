import {
  isPublicRoomId,
  messageSchema,
  type PublicEntry,
  publicEntrySchema,
  publicProfileSchema,
  type ReaderSuggestion,
  scoreSuggestion,
  suggestReadersContract,
} from '@inkgrove/domain';

import { createCallable } from '../lib/createCallable';
import { getCollection, getMessageCollection, readDocument, readDocuments } from '../lib/documents';
import { hasPublicList } from '../reviews/publicEntries';
import { findListOwner } from '../reviews/sharedEntries';
import { listFolloweeIds } from './followeeIndex';

// Every query has a fixed limit, so the cost does not grow with the number of users.
const SAMPLED_BOOK_COUNT = 10;
const SAMPLE_SIZE = 10;
const MAX_CANDIDATES = 30;
const MAX_SUGGESTIONS = 10;
const LATEST_ENTRY_COUNT = 4;

interface Candidate {
  userId: string;
  /** Set when the user was found in a room. */
  roomId: string | null;
}

async function sampleBookReaders(bookId: string): Promise<Candidate[]> {
  const query = getCollection('publicEntries')
    .where('bookId', '==', bookId)
    .orderBy('updatedAt', 'desc')
    .limit(SAMPLE_SIZE);
  const entries = await readDocuments(query, publicEntrySchema);
  return entries.map(({ userId }) => ({ userId, roomId: null }));
}

/** A membership is private, so a shared room is one in which the user has written. */
async function sampleRoomAuthors(roomId: string): Promise<Candidate[]> {
  const query = getMessageCollection(roomId).orderBy('sentAt', 'desc').limit(SAMPLE_SIZE);
  const authorIds = (await readDocuments(query, messageSchema)).flatMap(({ authorId, body }) =>
    body === '' ? [] : (authorId ?? []),
  );
  return [...new Set(authorIds)].map((userId) => ({ userId, roomId }));
}

async function sampleNewReaders(): Promise<Candidate[]> {
  const query = getCollection('publicProfiles')
    .where('listVisibility', '==', 'public')
    .orderBy('createdAt', 'desc')
    .limit(SAMPLE_SIZE);
  return (await query.select().get()).docs.map(({ id }) => ({ userId: id, roomId: null }));
}

/** Returns each user once: those found most often first, and otherwise in the order found. */
function rankCandidates(samples: Candidate[]): Candidate[] {
  const candidatesByUserId = new Map<string, Candidate & { count: number }>();
  for (const { userId, roomId } of samples) {
    const candidate = candidatesByUserId.get(userId);
    candidatesByUserId.set(userId, {
      userId,
      roomId: candidate?.roomId ?? roomId,
      count: (candidate?.count ?? 0) + 1,
    });
  }
  return [...candidatesByUserId.values()].sort((first, second) => second.count - first.count);
}

/** Checks only as many candidates as are still needed, since each check costs three reads. */
async function selectSharingCandidates(
  candidates: Candidate[],
  viewerId: string,
): Promise<Candidate[]> {
  const uncheckedCandidates = [...candidates];
  const sharingCandidates: Candidate[] = [];
  while (uncheckedCandidates.length > 0 && sharingCandidates.length < MAX_SUGGESTIONS) {
    const group = uncheckedCandidates.splice(0, MAX_SUGGESTIONS - sharingCandidates.length);
    const owners = await Promise.all(group.map(({ userId }) => findListOwner(userId, viewerId)));
    sharingCandidates.push(...group.filter((_, index) => hasPublicList(owners[index] ?? null)));
  }
  return sharingCandidates;
}

async function listCommonEntries(userId: string, bookIds: string[]): Promise<PublicEntry[]> {
  if (bookIds.length === 0) {
    return [];
  }
  const query = getCollection('publicEntries')
    .where('userId', '==', userId)
    .where('bookId', 'in', bookIds);
  const entries = await readDocuments(query, publicEntrySchema);
  return entries.sort(
    (first, second) => bookIds.indexOf(first.bookId) - bookIds.indexOf(second.bookId),
  );
}

function listLatestEntries(userId: string): Promise<PublicEntry[]> {
  const query = getCollection('publicEntries')
    .where('userId', '==', userId)
    .orderBy('updatedAt', 'desc')
    .limit(LATEST_ENTRY_COUNT);
  return readDocuments(query, publicEntrySchema);
}

async function createSuggestion(
  { userId, roomId }: Candidate,
  bookIds: string[],
): Promise<ReaderSuggestion | null> {
  const [profile, commonEntries] = await Promise.all([
    readDocument(getCollection('publicProfiles').doc(userId), publicProfileSchema),
    listCommonEntries(userId, bookIds),
  ]);
  const entries = commonEntries.length > 0 ? commonEntries : await listLatestEntries(userId);
  return profile && { profile, entries, commonBookCount: commonEntries.length, roomId };
}

/** Suggests users with a public list whom the caller does not follow, and never across a block. */
export const suggestReaders = createCallable(
  suggestReadersContract,
  async ({ bookIds, roomIds }, uid) => {
    const [followeeIds, ...samples] = await Promise.all([
      listFolloweeIds(uid),
      ...bookIds.slice(0, SAMPLED_BOOK_COUNT).map(sampleBookReaders),
      ...roomIds.filter(isPublicRoomId).map(sampleRoomAuthors),
      sampleNewReaders(),
    ]);
    const candidates = rankCandidates(samples.flat())
      .filter(({ userId }) => userId !== uid && !followeeIds.includes(userId))
      .slice(0, MAX_CANDIDATES);
    const suggestions = await Promise.all(
      (await selectSharingCandidates(candidates, uid)).map((candidate) =>
        createSuggestion(candidate, bookIds),
      ),
    );
    return {
      suggestions: suggestions
        .filter((suggestion) => suggestion !== null)
        .sort((first, second) => scoreSuggestion(second) - scoreSuggestion(first)),
    };
  },
);

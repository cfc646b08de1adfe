import {
  type DownloadCursor,
  downloadDataContract,
  type DownloadPage,
  findClubMember,
} from '@inkgrove/domain';
import { type DocumentSnapshot, FieldPath, type Query, Timestamp } from 'firebase-admin/firestore';

import { readClubsOfUser } from '../clubs/clubDocuments';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { getCollection } from '../lib/documents';
import { requireUser } from '../lib/users';
import { DOWNLOAD_POLICIES, type DownloadPolicy } from './downloadPolicies';

// A response ends with the batch that passes this size. A batch of the largest documents, which are
// covers, then still fits the 32 MB limit of a callable's response.
const TARGET_PAGE_BYTES = 2_000_000;
const BATCH_SIZE = 100;

const SECTIONS = Object.entries(DOWNLOAD_POLICIES);

type Snapshot = Pick<DocumentSnapshot, 'id' | 'exists' | 'data'>;

interface Batch {
  snapshots: Snapshot[];
  /** Null when the section has no further batch. */
  lastPath: string | null;
}

async function readQueryBatch(query: Query, afterPath: string | null): Promise<Batch> {
  const batchQuery = query.orderBy(FieldPath.documentId()).limit(BATCH_SIZE);
  const { docs } = await (
    afterPath === null ? batchQuery : batchQuery.startAfter(firestore.doc(afterPath))
  ).get();
  return { snapshots: docs, lastPath: docs[BATCH_SIZE - 1]?.ref.path ?? null };
}

async function readBatch(
  [section, policy]: [string, DownloadPolicy],
  uid: string,
  afterPath: string | null,
): Promise<Batch> {
  const collection = firestore.collection(section);
  switch (policy.action) {
    case 'omit':
      return { snapshots: [], lastPath: null };
    case 'by_id':
      return { snapshots: [await collection.doc(uid).get()], lastPath: null };
    case 'club_member': {
      const snapshots = (await readClubsOfUser(uid)).map((club) => ({
        id: club.id,
        exists: true,
        data: () => ({ clubName: club.name, ...findClubMember(club, uid) }),
      }));
      return { snapshots, lastPath: null };
    }
    case 'by_field': {
      const source = section === 'messages' ? firestore.collectionGroup(section) : collection;
      const query = source.where(policy.field, '==', uid);
      return readQueryBatch(policy.fields ? query.select(...policy.fields) : query, afterPath);
    }
    case 'by_owner': {
      const ownerQuery = getCollection(policy.owner).where(policy.field, '==', uid).select();
      const { snapshots, lastPath } = await readQueryBatch(ownerQuery, afterPath);
      const references = snapshots.map(({ id }) => collection.doc(id));
      return { snapshots: await Promise.all(references.map((ref) => ref.get())), lastPath };
    }
  }
}

/** Returns the document as JSON, with its id, and with each time in ISO 8601. */
function formatDocument(snapshot: Snapshot): string {
  return JSON.stringify({ id: snapshot.id, ...snapshot.data() }, (_key, value: unknown) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
}

async function readPage(uid: string, firstCursor: DownloadCursor): Promise<DownloadPage> {
  const documents: DownloadPage['documents'] = [];
  let cursor = firstCursor;
  let byteCount = 0;
  while (byteCount < TARGET_PAGE_BYTES) {
    const { sectionIndex } = cursor;
    const section = SECTIONS[sectionIndex];
    if (section === undefined) {
      return { documents, nextCursor: null };
    }
    const { snapshots, lastPath } = await readBatch(section, uid, cursor.lastPath);
    for (const json of snapshots.filter(({ exists }) => exists).map(formatDocument)) {
      documents.push({ section: section[0], json });
      byteCount += json.length;
    }
    cursor = { sectionIndex: lastPath === null ? sectionIndex + 1 : sectionIndex, lastPath };
  }
  return { documents, nextCursor: cursor };
}

export const downloadData = createCallable(downloadDataContract, async ({ cursor }, uid) => {
  await requireUser(uid);
  return readPage(uid, cursor ?? { sectionIndex: 0, lastPath: null });
});

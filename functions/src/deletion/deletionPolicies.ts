import {
  type CollectionId,
  DELETED_READER_HANDLE,
  DELETION_RECORD_RETENTION_DAYS,
  type DeletionRequest,
  MESSAGE_TOMBSTONE_FIELDS,
  MODERATION_RETENTION_DAYS,
} from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { MESSAGE_EDIT_FIELDS } from '../chat/messageEdits';
import { leaveAllClubs } from '../clubs/clubLifecycle';
import { cancelEventWithNotices } from '../events/cancelEventWithNotices';
import { deleteAttendeeDetails } from '../events/eventWrites';
import { releaseAllSeats } from '../events/releaseUserSeats';
import { firestore } from '../lib/admin';
import { iteratePages, updateDocuments } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { removeFromFolloweeIndexes } from '../social/followeeIndex';

type DeletionPolicy =
  /** No document holds a uid, a handle or an e-mail address. */
  | { action: 'none' }
  /** `startDeletion` deletes the user's document at once. */
  | { action: 'delete_at_request' }
  /** `apply` removes the uid that its queries match, so a repeated run continues where one stopped. */
  | { action: 'custom'; apply: (request: DeletionRequest) => Promise<void> }
  /** Documents with the uid in one of `userIdFields` are deleted. Their triggers correct the counts. */
  | { action: 'delete'; userIdFields: string[] }
  /** Documents stay until their TTL policy deletes them. The privacy page names each. */
  | { action: 'retain'; retentionDays: number };

/** What deleting an account does to each collection. The job applies the rows from top to bottom. */
export const DELETION_POLICIES: Record<CollectionId | 'messages', DeletionPolicy> = {
  users: { action: 'delete_at_request' },
  publicProfiles: { action: 'delete_at_request' },
  handles: { action: 'delete_at_request' },
  emailAccounts: { action: 'delete_at_request' },

  events: { action: 'custom', apply: detachHostedEvents },
  attendances: { action: 'custom', apply: releaseSeats },
  waitlistEntries: { action: 'custom', apply: detachHostedWaitlists },
  messages: { action: 'custom', apply: detachMessages },
  clubs: { action: 'custom', apply: leaveAllClubs },
  books: { action: 'custom', apply: detachCreatedBooks },

  feedJobs: { action: 'delete', userIdFields: ['actorId'] },
  feedItems: { action: 'delete', userIdFields: ['actorId', 'userId'] },
  activities: { action: 'delete', userIdFields: ['actorId'] },
  follows: { action: 'delete', userIdFields: ['followerId', 'followeeId'] },
  followeeIndexes: { action: 'custom', apply: removeFromFolloweeIndexes },
  followRequests: { action: 'delete', userIdFields: ['followerId', 'followeeId'] },
  blocks: { action: 'delete', userIdFields: ['blockerId', 'blockedId'] },
  publicEntries: { action: 'delete', userIdFields: ['userId'] },
  reviewLikes: { action: 'delete', userIdFields: ['userId', 'authorId'] },
  contentWarnings: { action: 'delete', userIdFields: ['userId'] },
  hiddenHosts: { action: 'delete', userIdFields: ['userId', 'hostId'] },
  clubMembers: { action: 'delete', userIdFields: ['userId'] },
  clubJoinRequests: { action: 'delete', userIdFields: ['userId'] },
  roomMembers: { action: 'delete', userIdFields: ['userId'] },
  reactions: { action: 'delete', userIdFields: ['userId'] },
  journalEntries: { action: 'delete', userIdFields: ['userId'] },
  bookMarks: { action: 'delete', userIdFields: ['userId'] },
  listEntries: { action: 'delete', userIdFields: ['userId'] },
  listChanges: { action: 'delete', userIdFields: ['userId'] },
  eventSeries: { action: 'delete', userIdFields: ['hostId'] },
  bookCreators: { action: 'delete', userIdFields: ['userId'] },
  entryCovers: { action: 'delete', userIdFields: ['userId'] },
  eventRemovals: { action: 'delete', userIdFields: ['userId'] },
  starEvents: { action: 'delete', userIdFields: ['userId'] },
  notifications: { action: 'delete', userIdFields: ['userId', 'actorId'] },
  rateLimits: { action: 'delete', userIdFields: ['subjectId'] },

  deletionRequests: { action: 'retain', retentionDays: DELETION_RECORD_RETENTION_DAYS },
  hiddenContent: { action: 'retain', retentionDays: MODERATION_RETENTION_DAYS },
  moderationActions: { action: 'retain', retentionDays: MODERATION_RETENTION_DAYS },
  moderationCases: { action: 'retain', retentionDays: MODERATION_RETENTION_DAYS },
  reports: { action: 'retain', retentionDays: MODERATION_RETENTION_DAYS },

  clubInvitations: { action: 'none' },
  bookCovers: { action: 'none' },
  eventDirections: { action: 'none' },
  eventOnlineUrls: { action: 'none' },
  rooms: { action: 'none' },
  signInCodes: { action: 'none' },
  // `startDeletion` creates one for a suspended user. It holds only keyed hashes.
  suspensionRecords: { action: 'none' },
};

function queryByUser(collectionId: CollectionId, field: string, userId: string): Query {
  return getCollection(collectionId).where(field, '==', userId);
}

async function detachHostedEvents({ userId }: DeletionRequest): Promise<void> {
  for await (const documents of iteratePages(queryByUser('events', 'hostId', userId))) {
    for (const { id, ref } of documents) {
      await cancelEventWithNotices(id);
      await deleteAttendeeDetails(id);
      // Last, so that an interrupted run finds the event again.
      await ref.update({
        hostId: null,
        hostLevel: null,
        hostHandle: DELETED_READER_HANDLE,
        description: '',
      });
    }
  }
}

/** Also removes the user's own waitlist entries. */
async function releaseSeats({ userId }: DeletionRequest): Promise<void> {
  await updateDocuments(queryByUser('attendances', 'hostId', userId), { hostId: null });
  await releaseAllSeats(userId);
}

function detachHostedWaitlists({ userId }: DeletionRequest): Promise<void> {
  return updateDocuments(queryByUser('waitlistEntries', 'hostId', userId), { hostId: null });
}

function detachMessages({ userId, shouldEraseMessages }: DeletionRequest): Promise<void> {
  return updateDocuments(firestore.collectionGroup('messages').where('authorId', '==', userId), {
    ...MESSAGE_EDIT_FIELDS,
    authorId: null,
    authorLevel: null,
    authorHandle: DELETED_READER_HANDLE,
    ...(shouldEraseMessages && MESSAGE_TOMBSTONE_FIELDS),
  });
}

function detachCreatedBooks({ userId }: DeletionRequest): Promise<void> {
  return updateDocuments(queryByUser('books', 'createdBy', userId), { createdBy: null });
}

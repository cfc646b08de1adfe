import type { CollectionId } from '@inkgrove/domain';

export type DownloadPolicy =
  /** The document whose id is the uid. */
  | { action: 'by_id' }
  /** The documents with the uid in `field`. `fields` limits what is included of each. */
  | { action: 'by_field'; field: string; fields?: string[] }
  /** The documents whose id is that of one of the user's documents in `owner`. */
  | { action: 'by_owner'; owner: CollectionId; field: string }
  /** The user's own element of `members` in each of their clubs. */
  | { action: 'club_member' }
  /** Holds nothing of the user's own: copies, counters, secrets, or what others did in private. */
  | { action: 'omit' };

const BY_USER_ID: DownloadPolicy = { action: 'by_field', field: 'userId' };
const OMIT: DownloadPolicy = { action: 'omit' };

/** What "Download my data" includes of each collection. */
export const DOWNLOAD_POLICIES: Record<CollectionId | 'messages', DownloadPolicy> = {
  users: { action: 'by_id' },
  publicProfiles: { action: 'by_id' },
  emailAccounts: BY_USER_ID,
  starEvents: BY_USER_ID,
  notifications: BY_USER_ID,

  listEntries: BY_USER_ID,
  bookMarks: BY_USER_ID,
  journalEntries: BY_USER_ID,
  entryCovers: BY_USER_ID,
  books: { action: 'by_field', field: 'createdBy' },
  bookCreators: { action: 'by_field', field: 'userId' },
  bookCovers: { action: 'by_owner', owner: 'books', field: 'createdBy' },

  roomMembers: BY_USER_ID,
  messages: { action: 'by_field', field: 'authorId' },
  reactions: BY_USER_ID,

  events: { action: 'by_field', field: 'hostId' },
  eventSeries: { action: 'by_field', field: 'hostId' },
  eventOnlineUrls: { action: 'by_owner', owner: 'events', field: 'hostId' },
  eventDirections: { action: 'by_owner', owner: 'events', field: 'hostId' },
  attendances: BY_USER_ID,
  waitlistEntries: BY_USER_ID,
  eventRemovals: BY_USER_ID,

  activities: { action: 'by_field', field: 'actorId' },
  follows: { action: 'by_field', field: 'followerId' },
  reviewLikes: { action: 'by_field', field: 'userId' },
  contentWarnings: { action: 'by_field', field: 'userId' },
  followRequests: { action: 'by_field', field: 'followerId' },
  blocks: { action: 'by_field', field: 'blockerId' },
  // The evidence in a report is another user's text.
  reports: {
    action: 'by_field',
    field: 'reporterId',
    fields: ['target', 'reason', 'note', 'status', 'createdAt'],
  },

  deletionRequests: OMIT,
  feedItems: OMIT,
  feedJobs: OMIT,
  followeeIndexes: OMIT,
  handles: OMIT,
  hiddenContent: OMIT,
  hiddenHosts: OMIT,
  listChanges: OMIT,
  publicEntries: OMIT,
  moderationActions: OMIT,
  moderationCases: OMIT,
  rateLimits: OMIT,
  rooms: OMIT,
  signInCodes: OMIT,
  suspensionRecords: OMIT,
  // `members` holds other users' progress, ratings and votes.
  clubs: {
    action: 'by_field',
    field: 'ownerId',
    fields: ['name', 'createdAt', 'currentBook', 'milestones', 'nextBook', 'pastBooks', 'poll'],
  },
  clubMembers: { action: 'club_member' },
  clubJoinRequests: BY_USER_ID,
  clubInvitations: OMIT,
};

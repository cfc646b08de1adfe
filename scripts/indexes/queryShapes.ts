import type { CollectionId } from '@inkgrove/domain';

interface QueryShape {
  /** The fields of `==` and `in` filters. */
  where?: string[];
  /** As "field" or "field desc". A range filter implies an ascending order on its field. */
  orderBy?: string[];
  isCollectionGroup?: boolean;
}

const PARTICIPANT_QUERIES: QueryShape[] = [
  { where: ['eventId'] },
  { where: ['hostId'] },
  { where: ['userId'] },
  { where: ['userId', 'eventId'] },
  { where: ['userId'], orderBy: ['eventEndsAt'] },
  { where: ['userId', 'hostId'], orderBy: ['eventEndsAt'] },
  { where: ['hostId', 'eventId'], orderBy: ['joinedAt'] },
];

/** Every query and count of the app and the functions, except those by document id alone. */
export const QUERY_SHAPES: Record<CollectionId | 'messages', QueryShape[]> = {
  activities: [
    { where: ['actorId'] },
    { where: ['actorId', 'bookId'] },
    { where: ['actorId'], orderBy: ['createdAt desc'] },
  ],
  attendances: [...PARTICIPANT_QUERIES, { where: ['userId'], orderBy: ['eventEndsAt desc'] }],
  blocks: [{ where: ['blockerId'] }, { where: ['blockedId'] }],
  bookCovers: [],
  books: [{ where: ['createdBy'] }, { where: ['hidden', 'searchPrefixes.dune'] }],
  deletionRequests: [{ where: ['status'] }],
  emailAccounts: [{ where: ['userId'] }],
  eventOnlineUrls: [],
  eventRemovals: [{ where: ['eventId'] }, { where: ['userId'] }],
  events: [
    { where: ['bookId'] },
    { where: ['hostId'] },
    { where: ['isFinalizationPending'] },
    { where: ['status'], orderBy: ['endsAt'] },
    { where: ['hidden', 'hostId'] },
    { where: ['hidden', 'hostId'], orderBy: ['endsAt'] },
    { where: ['hidden', 'hostId'], orderBy: ['endsAt desc'] },
    { where: ['hidden', 'status'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'bookId'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'geohash'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'mode'], orderBy: ['startsAt'] },
  ],
  feedItems: [
    { where: ['actorId'] },
    { where: ['userId'] },
    { where: ['userId', 'actorId'] },
    { where: ['userId'], orderBy: ['createdAt desc'] },
  ],
  follows: [
    { where: ['followeeId'] },
    { where: ['followerId'] },
    { where: ['followerId', 'followeeId'] },
    { where: ['followeeId'], orderBy: ['createdAt desc'] },
    { where: ['followerId'], orderBy: ['createdAt desc'] },
  ],
  handles: [],
  hiddenContent: [],
  listEntries: [
    { where: ['bookId'] },
    { where: ['userId'] },
    { where: ['userId', 'syncedAt'] },
    { where: ['userId'], orderBy: ['syncedAt'] },
    { where: ['userId', 'deletedAt'] },
    { where: ['userId', 'deletedAt', 'bookId'] },
    { where: ['userId', 'deletedAt', 'status', 'isAbandoned'] },
    { where: ['userId', 'deletedAt', 'status', 'isAbandoned'], orderBy: ['addedAt desc'] },
    { where: ['userId', 'deletedAt', 'status', 'isAbandoned'], orderBy: ['finishedAt desc'] },
    { where: ['userId', 'deletedAt', 'status', 'isAbandoned'], orderBy: ['updatedAt desc'] },
  ],
  messages: [
    { orderBy: ['sentAt'] },
    { orderBy: ['sentAt desc'] },
    { where: ['authorId'], isCollectionGroup: true },
    { where: ['authorId'], orderBy: ['sentAt'], isCollectionGroup: true },
  ],
  moderationActions: [{ where: ['suspendedUserId'] }, { orderBy: ['createdAt desc'] }],
  moderationCases: [{ orderBy: ['priority desc', 'createdAt'] }],
  notifications: [
    { where: ['actorId'] },
    { where: ['userId'] },
    { where: ['userId', 'actorId'] },
    { where: ['userId'], orderBy: ['createdAt desc'] },
    { where: ['userId', 'readAt'], orderBy: ['createdAt desc'] },
  ],
  publicProfiles: [
    { orderBy: ['handleKey'] },
    { where: ['listVisibility'], orderBy: ['stars desc'] },
  ],
  rateLimits: [{ where: ['subjectId'] }],
  reactions: [{ where: ['userId'] }, { where: ['roomId', 'messageId', 'type'] }],
  reports: [
    { where: ['actionId'] },
    { where: ['caseId', 'status'] },
    { where: ['caseId', 'status', 'content.authorId'] },
  ],
  roomChanges: [{ where: ['roomId'], orderBy: ['changedAt'] }],
  roomMembers: [{ where: ['roomId'] }, { where: ['userId'] }],
  rooms: [
    { where: ['kind'] },
    { where: ['kind'], orderBy: ['lastMessageAt desc'] },
    { where: ['searchPrefixes.dune'] },
  ],
  signInCodes: [],
  starEvents: [
    { where: ['userId'] },
    { where: ['userId', 'action', 'utcDate'] },
    { where: ['userId'], orderBy: ['createdAt desc'] },
  ],
  users: [{ where: ['mergedIntoId'] }],
  waitlistEntries: [...PARTICIPANT_QUERIES, { where: ['eventId'], orderBy: ['joinedAt'] }],
};

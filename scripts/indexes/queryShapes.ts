import type { CollectionId } from '@inkgrove/domain';

export interface QueryShape {
  /** The fields of `==` and `in` filters, or "field contains" for a filter on an array. */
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
  activities: [{ where: ['actorId'] }, { where: ['actorId'], orderBy: ['createdAt desc'] }],
  attendances: [...PARTICIPANT_QUERIES, { where: ['userId'], orderBy: ['eventEndsAt desc'] }],
  blocks: [{ where: ['blockerId'] }, { where: ['blockedId'] }],
  bookCovers: [],
  books: [
    { where: ['createdBy'] },
    { where: ['matchKeys'] },
    { where: ['mergedIntoId'] },
    { where: ['hidden', 'matchKeys'] },
    { where: ['hidden', 'searchPrefixes.dune'] },
  ],
  deletionRequests: [{ where: ['status'] }],
  emailAccounts: [{ where: ['userId'] }],
  entryCovers: [{ where: ['userId'] }],
  eventDirections: [],
  eventOnlineUrls: [],
  eventRemovals: [{ where: ['eventId'] }, { where: ['userId'] }],
  events: [
    { where: ['bookId'] },
    { where: ['hostId'] },
    { where: ['isFinalizationPending'] },
    { where: ['status'] },
    { orderBy: ['roomExpiresAt'] },
    { where: ['status'], orderBy: ['endsAt'] },
    { where: ['hidden', 'hostId'] },
    { where: ['hidden', 'hostId'], orderBy: ['endsAt'] },
    { where: ['hidden', 'hostId'], orderBy: ['endsAt desc'] },
    { where: ['hidden', 'status'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'bookId'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'geohash'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'mode'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'geohashes contains'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'searchKeys contains'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'geohash', 'searchKeys contains'], orderBy: ['startsAt'] },
    { where: ['hidden', 'status', 'mode', 'searchKeys contains'], orderBy: ['startsAt'] },
  ],
  eventSeries: [{ where: ['hostId'] }],
  feedItems: [
    { where: ['actorId'] },
    { where: ['userId'] },
    { where: ['userId', 'actorId'] },
    { where: ['actorId', 'bookId', 'action'] },
    { where: ['userId'], orderBy: ['createdAt desc'] },
  ],
  feedJobs: [{ where: ['actorId'] }],
  followRequests: [
    { where: ['followeeId'] },
    { where: ['followerId'] },
    { where: ['followeeId'], orderBy: ['createdAt desc'] },
  ],
  follows: [
    { where: ['followeeId'] },
    { where: ['followerId'] },
    { where: ['followerId', 'followeeId'] },
    { where: ['followeeId'], orderBy: ['createdAt desc'] },
    { where: ['followerId'], orderBy: ['createdAt desc'] },
  ],
  handles: [{ where: ['skeleton'] }],
  hiddenContent: [],
  hiddenHosts: [{ where: ['hostId'] }, { where: ['userId'] }],
  listEntries: [
    { where: ['bookId'] },
    { where: ['bookId', 'deletedAt'] },
    { where: ['userId'] },
    { where: ['userId', 'syncedAt'] },
    { where: ['userId'], orderBy: ['syncedAt'] },
    { where: ['userId', 'deletedAt'] },
    { where: ['userId', 'deletedAt', 'isPrivate', 'bookId'] },
    { where: ['userId', 'deletedAt', 'status', 'isAbandoned', 'isPrivate'] },
    {
      where: ['userId', 'deletedAt', 'status', 'isAbandoned', 'isPrivate'],
      orderBy: ['addedAt desc'],
    },
    {
      where: ['userId', 'deletedAt', 'status', 'isAbandoned', 'isPrivate'],
      orderBy: ['finishedAt desc'],
    },
    {
      where: ['userId', 'deletedAt', 'status', 'isAbandoned', 'isPrivate'],
      orderBy: ['updatedAt desc'],
    },
  ],
  messages: [
    { orderBy: ['sentAt'] },
    { orderBy: ['sentAt desc'] },
    { where: ['authorId'] },
    { where: ['authorId'], isCollectionGroup: true },
    { where: ['hidden', 'isDeleted'], orderBy: ['sentAt'] },
    { where: ['hidden', 'isDeleted', 'authorId'], orderBy: ['sentAt'] },
    { orderBy: ['sentAt', 'progressPercent'] },
    { where: ['progressPercent'], orderBy: ['sentAt'] },
  ],
  moderationActions: [{ where: ['suspendedUserId'] }, { orderBy: ['createdAt desc'] }],
  moderationCases: [{ where: ['target.roomId'] }, { orderBy: ['priority desc', 'createdAt'] }],
  notifications: [
    { where: ['isMailPending'] },
    { where: ['subjectId'] },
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
  reactions: [
    { where: ['roomId'] },
    { where: ['userId'] },
    { where: ['roomId', 'messageId', 'type'] },
  ],
  reports: [
    { where: ['actionId'] },
    { where: ['caseId', 'installationHash'] },
    { where: ['caseId', 'reporterId'] },
    { where: ['caseId', 'status'] },
    { where: ['caseId', 'status', 'content.authorId'] },
  ],
  roomMembers: [{ where: ['roomId'] }, { where: ['userId'] }],
  rooms: [
    { where: ['bookId', 'kind'] },
    { where: ['kind'] },
    { where: ['kind'], orderBy: ['lastMessageAt desc'] },
    { where: ['kind', 'searchPrefixes.dune'] },
  ],
  signInCodes: [],
  starEvents: [
    { where: ['targetId'] },
    { where: ['userId'] },
    { where: ['userId', 'action', 'localDate'] },
    { where: ['userId'], orderBy: ['createdAt desc'] },
  ],
  suspensionRecords: [{ where: ['hashes'] }],
  users: [{ where: ['installationHashes'] }, { where: ['mergedIntoId'] }],
  waitlistEntries: [...PARTICIPANT_QUERIES, { where: ['eventId'], orderBy: ['joinedAt'] }],
};

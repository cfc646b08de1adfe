import {
  calculateLevel,
  createDefaultUser,
  getHandleId,
  type Notification,
  type PublicProfile,
  publicProfileSchema,
  STAR_POINTS,
  type StarEvent,
  type User,
} from '@inkgrove/domain';

import { createUniqueId } from './ids';

export type UserOptions = Partial<User> & { isLinked?: boolean };

/** Returns an anonymous user unless `isLinked` is set. */
export function buildUser({ isLinked = false, ...overrides }: UserOptions = {}): User {
  const user = createDefaultUser({
    id: createUniqueId('user'),
    handle: createUniqueId('ana_'),
    isAnonymous: !isLinked,
    createdAt: Date.now(),
  });
  return { ...user, level: calculateLevel(overrides.stars ?? 0), ...overrides };
}

export function buildPublicProfile(user: User): PublicProfile {
  return publicProfileSchema.parse({
    ...user,
    handleKey: getHandleId(user.handle),
    followerCount: 0,
    followingCount: 0,
    wantCount: 0,
    readingCount: 0,
    readCount: 0,
  });
}

export function buildStarEvent(overrides: Partial<StarEvent> & { userId: string }): StarEvent {
  const { action = 'add_book', createdAt = Date.now() } = overrides;
  return {
    id: createUniqueId('star'),
    action,
    points: STAR_POINTS[action],
    targetId: createUniqueId('book'),
    targetTitle: 'Jane Eyre',
    createdAt,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Notification> & { userId: string },
): Notification {
  return {
    id: createUniqueId('notification'),
    type: 'event_cancelled',
    actorId: null,
    actorHandle: null,
    subjectId: createUniqueId('event'),
    subjectTitle: 'Gothic night',
    changedFields: [],
    eventSummary: null,
    moderationNotice: null,
    createdAt: Date.now(),
    readAt: null,
    ...overrides,
  };
}

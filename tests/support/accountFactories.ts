import { formatUtcDate, type Notification, STAR_POINTS, type StarEvent } from '@inkgrove/domain';

import { createUniqueId } from './factories';

export function createUniqueHandle() {
  return createUniqueId('owl.');
}

export function buildStarEvent(overrides: Partial<StarEvent> & { userId: string }): StarEvent {
  const { action = 'add_book', createdAt = Date.now() } = overrides;
  return {
    id: createUniqueId('star'),
    action,
    points: STAR_POINTS[action],
    targetId: createUniqueId('book'),
    targetTitle: 'Jane Eyre',
    utcDate: formatUtcDate(createdAt),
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
    createdAt: Date.now(),
    readAt: null,
    ...overrides,
  };
}

import { randomInt } from 'node:crypto';

import { formatUtcDate, type Notification, STAR_POINTS, type StarEvent } from '@inkgrove/domain';

import { createUniqueId } from './factories';

const CONSONANTS = 'bcdhjmpqvwxz';

/** Consonants only, so that the random part never spells a word that `handleSchema` rejects. */
export function createUniqueHandle() {
  const letters = Array.from({ length: 14 }, () => CONSONANTS[randomInt(CONSONANTS.length)]);
  return `owl.${letters.join('')}`;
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

import type { ModerationCase, User } from '@inkgrove/domain';

import { createError } from '../lib/createError';
import { requireNotSuspended, requireUser } from '../lib/users';

/** Reads the stored role, since the claim in an ID token outlives the role's removal. */
export async function requireModerator(uid: string): Promise<User> {
  const user = await requireUser(uid);
  if (user.role !== 'moderator') {
    throw createError('permission-denied', 'not_moderator', `user ${uid} has role ${user.role}`);
  }
  requireNotSuspended(user);
  return user;
}

export function requireOtherAuthor(moderator: User, { id, content }: ModerationCase): void {
  if (content.authorId === moderator.id) {
    throw createError(
      'permission-denied',
      'report_about_moderator',
      `case ${id} is about moderator ${moderator.id}`,
    );
  }
}

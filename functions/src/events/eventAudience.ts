import type { Event } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { findClubMember, readClubMembers } from '../clubs/clubDocuments';

/** Returns the user ids of the club's members, or null for a public event. */
export async function readClubMemberIds(
  { clubId }: Pick<Event, 'clubId'>,
  transaction: Transaction,
): Promise<string[] | null> {
  const members = clubId === null ? null : await readClubMembers(clubId, transaction);
  return members && members.map(({ userId }) => userId);
}

/** True for a public event, and for a member of the event's club. */
export async function isInAudience(
  { clubId }: Pick<Event, 'clubId'>,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return clubId === null || (await findClubMember(clubId, userId, transaction)) !== null;
}

import type { Event } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { isClubMember, listClubMemberIds } from '../clubs/clubDocuments';

/** Returns the user ids of the club's members, or null for a public event. */
export async function readClubMemberIds(
  { clubId }: Pick<Event, 'clubId'>,
  transaction: Transaction,
): Promise<string[] | null> {
  return clubId === null ? null : await listClubMemberIds(clubId, transaction);
}

/** True for a public event, and for a member of the event's club. */
export async function isInAudience(
  { clubId }: Pick<Event, 'clubId'>,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return clubId === null || (await isClubMember(clubId, userId, transaction));
}

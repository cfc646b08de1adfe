import { randomUUID } from 'node:crypto';

import type { ClubInvitation } from '@inkgrove/domain';

import { createClub } from '../../functions/src/clubs/createClub';
import { getClubInvitation, requestToJoinClub } from '../../functions/src/clubs/invitations';
import { acceptJoinRequest } from '../../functions/src/clubs/manageMembers';
import { runCallable } from './runCallable';

interface Account {
  id: string;
}

/** Starts a club without a book through the callables, in this process. Every user must be linked. */
export async function startTestClub(
  owner: Account,
  members: Account[] = [],
  requesters: Account[] = [],
) {
  const clubId = randomUUID();
  await runCallable(createClub, owner, { clubId, name: 'Tuesday Lanterns', book: null });
  const invitationRequest = { clubId, shouldReplace: false };
  const { code } = (await runCallable(
    getClubInvitation,
    owner,
    invitationRequest,
  )) as ClubInvitation;
  for (const user of [...members, ...requesters]) {
    await runCallable(requestToJoinClub, user, { code });
  }
  for (const { id } of members) {
    await runCallable(acceptJoinRequest, owner, { clubId, userId: id });
  }
  return { clubId, code };
}

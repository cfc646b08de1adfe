import '../support/separateProject';

import { randomUUID } from 'node:crypto';

import { type ClubInvitation, DAY_MS } from '@inkgrove/domain';

import * as clubs from '../../functions/src/clubs';
import { createMember } from '../../functions/src/clubs/membership';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { runCallable } from '../support/runCallable';
import { createTestBlock } from '../support/social';
import { createStoredUser, listNotifications } from '../support/users';

const createReader = () => createStoredUser({ isLinked: true });

function expectRejection(promise: Promise<unknown>, reason: string) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

function createClubAs(user: { id: string }, name = 'Owls') {
  return runCallable(clubs.createClub, user, { clubId: randomUUID(), name, book: null });
}

async function createClubWithRoles() {
  const [owner, member, requester, removed, stranger] = await Promise.all([
    createReader(),
    createReader(),
    createReader(),
    createReader(),
    createReader(),
  ]);
  const { clubId, code } = await startTestClub(owner, [member, removed], [requester]);
  await runCallable(clubs.removeClubMember, owner, { clubId, userId: removed.id });
  return { clubId, code, owner, member, requester, removed, stranger };
}

describe('a club with a reader in each role', () => {
  let club: Awaited<ReturnType<typeof createClubWithRoles>>;

  beforeAll(async () => {
    club = await createClubWithRoles();
  });

  describe.each([
    'getClubInvitation',
    'acceptJoinRequest',
    'removeClubMember',
    'transferClub',
    'deleteClub',
  ] as const)('%s', (name) => {
    test.each([
      ['member', 'not_club_owner'],
      ['requester', 'club_not_found'],
      ['removed', 'club_not_found'],
      ['stranger', 'club_not_found'],
    ] as const)('rejects the %s', async (role, reason) => {
      const request = { clubId: club.clubId, userId: club.owner.id, shouldReplace: true };

      await expectRejection(runCallable(clubs[name], club[role], request), reason);
    });
  });

  test('an invitee sees only the name, owner and member count', async () => {
    const { clubId, code, owner, stranger } = club;

    expect(await runCallable(clubs.previewInvitation, stranger, { code })).toEqual({
      clubId,
      name: 'Tuesday Lanterns',
      ownerHandle: owner.handle,
      memberCount: 2,
    });
  });

  test('only members are in the club’s room', async () => {
    const { docs } = await adminFirestore
      .collection('roomMembers')
      .where('roomId', '==', `club-${club.clubId}`)
      .get();

    expect(docs.map((member) => member.get('userId')).sort()).toEqual(
      [club.owner.id, club.member.id].sort(),
    );
  });

  test('the owner is told of a request, and a member of being let in', async () => {
    expect(await listNotifications(club.owner.id)).toContainEqual(
      expect.objectContaining({ type: 'club_join_requested', actorId: club.requester.id }),
    );
    expect(await listNotifications(club.member.id)).toMatchObject([{ type: 'club_join_accepted' }]);
  });

  test('the owner cannot let in someone who has not asked', async () => {
    const request = { clubId: club.clubId, userId: club.stranger.id };

    await expectRejection(
      runCallable(clubs.acceptJoinRequest, club.owner, request),
      'join_request_not_found',
    );
  });

  test('the owner cannot leave', async () => {
    const request = { clubId: club.clubId, userId: club.owner.id };

    await expectRejection(
      runCallable(clubs.removeClubMember, club.owner, request),
      'club_owner_cannot_leave',
    );
  });

  test.each([
    ['an anonymous', {}, 'account_not_linked'],
    ['a suspended', { isLinked: true, suspendedUntil: Date.now() + DAY_MS }, 'account_suspended'],
  ])('%s reader can neither start a club nor ask to join', async (_, fields, reason) => {
    const user = await createStoredUser(fields);

    await expectRejection(createClubAs(user), reason);
    await expectRejection(runCallable(clubs.requestToJoinClub, user, { code: club.code }), reason);
  });

  test.each(['owner', 'invitee'])(
    'a block by the %s makes the code look incorrect',
    async (blocker) => {
      const invitee = await createReader();
      await (blocker === 'owner'
        ? createTestBlock(club.owner, invitee)
        : createTestBlock(invitee, club.owner));

      await expectRejection(
        runCallable(clubs.requestToJoinClub, invitee, { code: club.code }),
        'invitation_not_found',
      );
    },
  );

  test('after 10 incorrect codes, the correct one is rejected too', async () => {
    const user = await createReader();
    for (let index = 0; index < 10; index += 1) {
      await expectRejection(
        runCallable(clubs.previewInvitation, user, { code: 'B2BB-2BBB' }),
        'invitation_not_found',
      );
    }

    await expectRejection(
      runCallable(clubs.previewInvitation, user, { code: club.code }),
      'invitation_attempt_limit',
    );
  });

  test('a reader in 20 clubs can neither start one nor ask to join', async () => {
    const user = await createReader();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        writeDocument(`clubMembers/${index}_${user.id}`, { userId: user.id }),
      ),
    );

    await expectRejection(createClubAs(user), 'club_limit');
    await expectRejection(
      runCallable(clubs.requestToJoinClub, user, { code: club.code }),
      'club_limit',
    );
  });
});

test('a replaced code stops working', async () => {
  const [owner, invitee] = await Promise.all([createReader(), createReader()]);
  const { clubId, code } = await startTestClub(owner);

  await runCallable(clubs.getClubInvitation, owner, { clubId, shouldReplace: true });

  await expectRejection(
    runCallable(clubs.previewInvitation, invitee, { code }),
    'invitation_not_found',
  );
});

test('an expired code stops working, and the owner gets a new one', async () => {
  const [owner, invitee] = await Promise.all([createReader(), createReader()]);
  const { clubId, code } = await startTestClub(owner);

  await adminFirestore.doc(`clubInvitations/${code}`).update({ expiresAt: new Date(0) });

  await expectRejection(
    runCallable(clubs.previewInvitation, invitee, { code }),
    'invitation_not_found',
  );
  const invitation = await runCallable(clubs.getClubInvitation, owner, {
    clubId,
    shouldReplace: false,
  });
  expect((invitation as ClubInvitation).code).not.toBe(code);
});

test('the 51st member cannot be let in', async () => {
  const [owner, requester] = await Promise.all([createReader(), createReader()]);
  const { clubId } = await startTestClub(owner, [], [requester]);
  const otherUsers = Array.from({ length: 49 }, (_, index) => ({ id: `u${index}`, handle: 'ana' }));
  const members = [owner, ...otherUsers].map(createMember);
  await adminFirestore.doc(`clubs/${clubId}`).update({ members });

  await expectRejection(
    runCallable(clubs.acceptJoinRequest, owner, { clubId, userId: requester.id }),
    'club_full',
  );
});

test('the 6th club of a day is rejected', async () => {
  const user = await createReader();
  for (let index = 0; index < 5; index += 1) {
    await createClubAs(user);
  }

  await expectRejection(createClubAs(user), 'new_club_limit');
});

test('after handing the club over, the former owner can leave', async () => {
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  const { clubId } = await startTestClub(owner, [member]);

  await runCallable(clubs.transferClub, owner, { clubId, userId: member.id });
  await runCallable(clubs.removeClubMember, owner, { clubId, userId: owner.id });

  expect(await readFields(`clubs/${clubId}`)).toMatchObject({
    ownerId: member.id,
    memberIds: [member.id],
  });
});

import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  type RulesUser,
  seedDocument,
} from '../support/rules';

const CLUB_ID = 'lanterns';
const ROLES = ['owner', 'member', 'requester', 'stranger', 'moderator', 'signedOut'] as const;
type Role = (typeof ROLES)[number];
type Client = Pick<RulesUser, 'getDocument' | 'listDocuments' | 'setDocument' | 'updateDocument'>;

let clients: Record<Role, Client>;
let requesterId: string;

// A removed member has no document left, and so is a stranger to the rules.
beforeAll(async () => {
  const createReader = () => createRulesUser({ isLinked: true });
  const [owner, member, requester, stranger] = await Promise.all([
    createReader(),
    createReader(),
    createReader(),
    createReader(),
  ]);
  const moderator = await createRulesUser({ isLinked: true, role: 'moderator' });
  clients = { owner, member, requester, stranger, moderator, signedOut: createRulesClient(null) };
  requesterId = requester.uid;
  const memberIds = [owner.uid, member.uid];
  await seedDocument(`clubs/${CLUB_ID}`, { ownerId: owner.uid, memberIds, hidden: false });
  await seedDocument('clubs/closed', { ownerId: owner.uid, memberIds, hidden: true });
  await seedDocument('clubInvitations/K7QM-2XWD', { clubId: CLUB_ID });
  for (const [collectionId, { uid }] of [
    ['clubMembers', owner],
    ['clubMembers', member],
    ['clubJoinRequests', requester],
  ] as const) {
    await seedDocument(`${collectionId}/${CLUB_ID}_${uid}`, { clubId: CLUB_ID, userId: uid });
  }
});

const OPERATIONS: [string, Role[], (client: Client) => Promise<unknown>][] = [
  ['get the club', ['owner', 'member'], (client) => client.getDocument(`clubs/${CLUB_ID}`)],
  [
    'list its memberships',
    [],
    (client) => client.listDocuments('clubMembers', { clubId: CLUB_ID }),
  ],
  [
    'list its requests',
    ['owner'],
    (client) => client.listDocuments('clubJoinRequests', { clubId: CLUB_ID }),
  ],
  [
    'get a request',
    ['requester'],
    (client) => client.getDocument(`clubJoinRequests/${CLUB_ID}_${requesterId}`),
  ],
  ['browse clubs', [], (client) => client.listDocuments('clubs', { hidden: false })],
  ['get an invitation', [], (client) => client.getDocument('clubInvitations/K7QM-2XWD')],
  ['get a closed club', [], (client) => client.getDocument('clubs/closed')],
  ['edit the club', [], (client) => client.updateDocument(`clubs/${CLUB_ID}`, { name: 'Mine' })],
  [
    'write a membership',
    [],
    (client) =>
      client.setDocument(`clubMembers/${CLUB_ID}_${requesterId}`, {
        clubId: CLUB_ID,
        userId: requesterId,
      }),
  ],
];

describe.each(OPERATIONS)('to %s, allowed for %j', (_name, allowedRoles, runOperation) => {
  test.each(ROLES)('the %s', async (role) => {
    const assertOutcome = allowedRoles.includes(role) ? assertSucceeds : assertFails;

    await assertOutcome(runOperation(clients[role]));
  });
});

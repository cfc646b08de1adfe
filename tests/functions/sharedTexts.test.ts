import { DAY_MS } from '@inkgrove/domain';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';

import { getErrorReason } from '@/lib/getErrorReason';

import { adminFirestore } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { buildReportRequest, createUniqueHandle } from '../support/factories';
import { listReports, resolveCase } from '../support/moderation';
import { type PublishedText, setUpSharedText, SHARED_TEXT_KINDS } from '../support/sharedTexts';
import { createTestBlock } from '../support/social';
import { listNotifications } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

let moderator: TestUser;

beforeAll(async () => {
  // The SDK logs every denied request, which these tests cause on purpose.
  setLogLevel('silent');
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

/** Returns all that the rules let `viewer` read of the text's documents, as JSON. */
async function readAs(viewer: TestUser, { documentPaths }: PublishedText) {
  const documents = documentPaths.map(async (path) => {
    try {
      return (await getDocFromServer(doc(viewer.firestore, path))).data();
    } catch (error) {
      if (getErrorReason(error) === 'permission_denied') {
        return null;
      }
      throw error;
    }
  });
  return JSON.stringify(await Promise.all(documents));
}

function suspendUser({ id }: TestUser) {
  return adminFirestore
    .doc(`users/${id}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });
}

describe('suspension', () => {
  test.each(SHARED_TEXT_KINDS.filter(({ suspension }) => suspension === 'refused'))(
    '$name is refused',
    async (kind) => {
      const { author, writeText } = await setUpSharedText(kind);
      await suspendUser(author);

      const reason = await writeText(createUniqueHandle()).catch(getErrorReason);

      expect(['account_suspended', 'permission_denied']).toContain(reason);
    },
  );

  test.each(SHARED_TEXT_KINDS.filter(({ suspension }) => suspension === 'unshared'))(
    '$name is stored but not shared',
    async (kind) => {
      const { author, viewer, writeText } = await setUpSharedText(kind);
      const text = createUniqueHandle();
      await suspendUser(author);

      const published = await writeText(text);

      expect(await readAs(viewer, published)).not.toContain(text);
    },
  );
});

test.each(SHARED_TEXT_KINDS.filter(({ filter }) => filter === 'refused'))(
  'filter: $name with a slur is refused',
  async (kind) => {
    const { writeText } = await setUpSharedText(kind);

    const reason = await writeText('a.retard').catch(getErrorReason);

    expect(['contains_slur', 'invalid_request']).toContain(reason);
  },
);

test.each(SHARED_TEXT_KINDS.filter(({ block }) => block === 'unreadable'))(
  'block: $name becomes unreadable to the blocked user',
  async (kind) => {
    const { author, viewer, writeText } = await setUpSharedText(kind);
    const text = createUniqueHandle();
    const published = await writeText(text);
    expect(await readAs(viewer, published)).toContain(text);

    await createTestBlock(author, viewer);

    await waitUntilPasses(async () => expect(await readAs(viewer, published)).not.toContain(text));
  },
);

test.each(SHARED_TEXT_KINDS)(
  'report and hide: $name reaches the queue, then leaves the viewer, and its author is told',
  async (kind) => {
    const { author, viewer, writeText } = await setUpSharedText(kind);
    const text = createUniqueHandle();
    const published = await writeText(text);
    const { target } = published;
    expect(await readAs(viewer, published)).toContain(text);

    await viewer.callFunction('createReport', buildReportRequest(target, { reason: 'abuse' }));
    await resolveCase(moderator, target, 'hide');

    expect(JSON.stringify(await listReports(target))).toContain(text);
    await waitUntilPasses(async () => expect(await readAs(viewer, published)).not.toContain(text));
    expect(await listNotifications(author.id)).toContainEqual(
      expect.objectContaining({
        type: 'content_hidden',
        moderationNotice: { targetType: target.type, violation: 'abuse' },
      }),
    );
  },
);

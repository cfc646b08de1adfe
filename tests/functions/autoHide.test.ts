import { randomUUID } from 'node:crypto';

import { DAY_MS, type ReportTarget } from '@inkgrove/domain';
import { doc, getDoc } from 'firebase/firestore';

import { submitReport } from '../../functions/src/moderation/submitReport';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { buildReportRequest, createUniqueId } from '../support/factories';
import {
  createMessageTarget,
  createTestReport,
  createTestReports,
  readCase,
  readTarget,
  resolveCase,
} from '../support/moderation';
import { createStoredUser, listNotifications, type StoredUserOptions } from '../support/users';

let reporter: TestUser;
let moderator: TestUser;

beforeAll(async () => {
  reporter = await createTestUser({ isLinked: true });
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

function sendReport(target: ReportTarget, user = reporter) {
  return user.callFunction('createReport', buildReportRequest(target));
}

/** Each report comes from a new user and a new installation id. */
async function reportFromOneNetwork(target: ReportTarget, userOptions: StoredUserOptions[]) {
  for (const options of userOptions) {
    const { id } = await createStoredUser(options);
    await submitReport(buildReportRequest(target), id, '192.0.2.1');
  }
}

test('the third report removes the text from the document that clients read', async () => {
  const target = await createMessageTarget();
  await createTestReports(target, 2);

  await sendReport(target);

  const snapshot = await getDoc(
    doc(reporter.firestore, 'rooms', target.roomId, 'messages', target.id),
  );
  expect(snapshot.data()).toMatchObject({ hidden: true, body: '' });
});

test('the author of an auto-hidden message is told, and again when it is restored', async () => {
  const author = await createStoredUser();
  const target = await createMessageTarget(author);
  await createTestReports(target, 3);

  await resolveCase(moderator, target, 'dismiss');

  const types = (await listNotifications(author.id)).map(({ type }) => type);
  expect(types.sort()).toEqual(['content_restored', 'content_under_review']);
});

test('linked users on one network each count', async () => {
  const target = await createMessageTarget();
  await createTestReport(target);

  await reportFromOneNetwork(target, [{ isLinked: true }, { isLinked: true }]);

  expect(await readTarget(target)).toMatchObject({ hidden: true });
});

describe('a third report that is queued but hides nothing', () => {
  async function expectVisibleWithThreeReports(target: ReportTarget) {
    expect(await readTarget(target)).toMatchObject({ hidden: false });
    expect(await readCase(target)).toMatchObject({ reasonCounts: { spam: 3 } });
  }

  test('comes from another account on an installation that has reported', async () => {
    const target = await createMessageTarget();
    const installationId = randomUUID();
    await createTestReport(target);
    await createTestReport(target, { installationId });

    await createTestReport(target, { installationId });

    await expectVisibleWithThreeReports(target);
  });

  test('comes from an anonymous user on a network that has reported', async () => {
    const target = await createMessageTarget();
    await createTestReport(target);

    await reportFromOneNetwork(target, [{}, {}]);

    await expectVisibleWithThreeReports(target);
  });

  test('comes from an alias of a mailbox that has reported', async () => {
    const target = await createMessageTarget();
    const name = createUniqueId('reader').toLowerCase();
    await createTestReport(target);

    await reportFromOneNetwork(target, [
      { isLinked: true, email: `${name}+1@example.com` },
      { isLinked: true, email: `${name}+2@example.com` },
    ]);

    await expectVisibleWithThreeReports(target);
  });

  test('comes from a suspended user', async () => {
    const target = await createMessageTarget();
    await createTestReports(target, 2);

    await sendReport(target, await createTestUser({ suspendedUntil: Date.now() + DAY_MS }));

    await expectVisibleWithThreeReports(target);
  });

  test('repeats one that was dismissed', async () => {
    const target = await createMessageTarget();
    await sendReport(target);
    await resolveCase(moderator, target, 'dismiss');
    await createTestReports(target, 2);

    await sendReport(target);

    await expectVisibleWithThreeReports(target);
  });
});

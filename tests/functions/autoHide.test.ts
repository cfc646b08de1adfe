import { randomUUID } from 'node:crypto';

import { DAY_MS, type ReportTarget } from '@inkgrove/domain';
import { doc, getDoc } from 'firebase/firestore';

import { createTestUser, type TestUser } from '../support/createTestUser';
import { buildReportRequest } from '../support/factories';
import {
  createMessageTarget,
  createTestReport,
  createTestReports,
  readCase,
  readTarget,
  resolveCase,
} from '../support/moderation';
import { createStoredUser, listNotifications } from '../support/users';

let reporter: TestUser;
let moderator: TestUser;

beforeAll(async () => {
  reporter = await createTestUser({ isLinked: true });
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

function sendReport(target: ReportTarget, user = reporter) {
  return user.callFunction('createReport', buildReportRequest(target));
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

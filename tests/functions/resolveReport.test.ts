import { createBookId, type ReportTarget } from '@inkgrove/domain';

import { getTargetReference } from '../../functions/src/moderation/moderationDocuments';
import { awardStars } from '../../functions/src/stars/awardStars';
import { adminFirestore } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { createTestEvent } from '../support/events';
import {
  buildBook,
  buildReportRequest,
  createUniqueHandle,
  createUniqueId,
} from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import {
  createMessageTarget,
  createTestReport,
  createTestReports,
  listReports,
  readCase,
  readTarget,
  reportAndResolve,
  resolveCase,
  undoAction,
} from '../support/moderation';
import { createStoredUser, listNotifications, listStarEvents } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

const VISIBLE_MESSAGE = { hidden: false, body: 'Free e-books' };
const HIDDEN_MESSAGE = { hidden: true, body: '' };

let moderator: TestUser;

beforeAll(async () => {
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

async function createReviewTarget(): Promise<ReportTarget> {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const { id } = await createTestListEntry(owner, { rating: 4, review: 'Buy followers' });
  return { type: 'review', id };
}

describe('Hide and its undo', () => {
  async function expectHideAndUndo(
    target: ReportTarget,
    hiddenFields: object,
    restoredFields: object,
  ) {
    const action = await reportAndResolve(moderator, target, 'hide');
    expect(await readTarget(target)).toMatchObject(hiddenFields);

    await undoAction(moderator, action);
    expect(await readTarget(target)).toMatchObject(restoredFields);
  }

  test('a message loses and regains its text', async () => {
    await expectHideAndUndo(await createMessageTarget(), HIDDEN_MESSAGE, VISIBLE_MESSAGE);
  });

  test('a review loses and regains its text', async () => {
    await expectHideAndUndo(
      await createReviewTarget(),
      { review: null, rating: 4 },
      { review: 'Buy followers' },
    );
  });

  test('a user gets a generated handle, then the original', async () => {
    const { id, handle } = await createStoredUser({ isLinked: true });

    await expectHideAndUndo(
      { type: 'user', id },
      { handle: expect.stringMatching(/^Reader-\d+$/) },
      { handle, handleChangedAt: null },
    );
  });

  test('a custom book is hidden and restored', async () => {
    const { bookId } = await createTestCustomBook();

    await expectHideAndUndo({ type: 'book', id: bookId }, { hidden: true }, { hidden: false });
  });

  test('an event is hidden and restored, and its attendee is notified of both', async () => {
    const attendee = await createStoredUser();
    const { id } = await createTestEvent({ attendees: [attendee] });

    await expectHideAndUndo({ type: 'event', id }, { hidden: true }, { hidden: false });

    const types = (await listNotifications(attendee.id)).map(({ type }) => type);
    expect(types.sort()).toEqual(['event_hidden', 'event_restored']);
  });

  test('an imported title leaves and returns to the list that copied it', async () => {
    const title = createUniqueId('Insult');
    const book = buildBook({
      id: createBookId(title, 'Anon'),
      source: 'imported',
      title,
      author: 'Anon',
    });
    const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
    const copier = await createTestUser();
    const target = { type: 'entry', id: (await createTestListEntry(owner, { book })).id } as const;
    await createTestListEntry(copier, { book });
    const readCopiedTitle = async () => (await readListEntry(copier, book.id))?.book.title;
    await copier.callFunction('createReport', buildReportRequest(target));

    const action = await resolveCase(moderator, target, 'hide');
    await waitUntilPasses(async () => expect(await readCopiedTitle()).toBe('Hidden book'));

    await undoAction(moderator, action);
    await waitUntilPasses(async () => expect(await readCopiedTitle()).toBe(title));
  });

  test('an altered catalog title is redacted in its entry, and restored', async () => {
    const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
    const { id, book } = await createTestListEntry(owner);

    await expectHideAndUndo({ type: 'entry', id }, { book: { title: 'Hidden book' } }, { book });
  });

  test("an event's title leaves and returns to star histories", async () => {
    const attendee = await createStoredUser();
    const { id, title } = await createTestEvent({ attendees: [attendee] });
    await awardStars({
      userId: attendee.id,
      action: 'attend_event',
      targetId: id,
      targetTitle: title,
    });

    const action = await reportAndResolve(moderator, { type: 'event', id }, 'hide');
    expect(await listStarEvents(attendee.id)).toMatchObject([{ targetTitle: 'Hidden meetup' }]);

    await undoAction(moderator, action);
    expect(await listStarEvents(attendee.id)).toMatchObject([{ targetTitle: title }]);
  });

  test('the author is told of both', async () => {
    const author = await createStoredUser();
    const action = await reportAndResolve(moderator, await createMessageTarget(author), 'hide');

    await undoAction(moderator, action);

    const types = (await listNotifications(author.id)).map(({ type }) => type);
    expect(types.sort()).toEqual(['content_hidden', 'content_restored']);
  });

  test('a user cannot take a reset handle back', async () => {
    const user = await createTestUser({ isLinked: true, handle: createUniqueHandle() });

    await reportAndResolve(moderator, { type: 'user', id: user.id }, 'hide');

    await expect(user.callFunction('changeHandle', { handle: user.handle })).rejects.toMatchObject({
      details: { reason: 'handle_change_too_soon' },
    });
  });

  test('an undo keeps a message empty that its author has deleted since', async () => {
    const target = await createMessageTarget();
    const action = await reportAndResolve(moderator, target, 'hide');
    await getTargetReference(target).update({ isDeleted: true });

    await undoAction(moderator, action);

    expect(await readTarget(target)).toMatchObject({ isDeleted: true, body: '' });
  });

  test('an undo restores its own version of a review that was hidden twice', async () => {
    const target = await createReviewTarget();
    const firstAction = await reportAndResolve(moderator, target, 'hide');
    await getTargetReference(target).update({ review: 'Second version' });
    await reportAndResolve(moderator, target, 'hide');

    await undoAction(moderator, firstAction);

    expect(await readTarget(target)).toMatchObject({ review: 'Buy followers' });
  });
});

test('Dismiss restores an auto-hidden message, and its undo hides it again', async () => {
  const target = await createMessageTarget();
  await createTestReports(target, 3);

  const action = await resolveCase(moderator, target, 'dismiss');
  expect(await readTarget(target)).toMatchObject(VISIBLE_MESSAGE);

  await undoAction(moderator, action);
  expect(await readTarget(target)).toMatchObject(HIDDEN_MESSAGE);
});

test('dismissed reports count towards auto-hiding only once an undo reopens them', async () => {
  const target = await createMessageTarget();
  await createTestReports(target, 2);
  const action = await resolveCase(moderator, target, 'dismiss');

  await createTestReport(target);
  expect(await readTarget(target)).toMatchObject(VISIBLE_MESSAGE);

  await undoAction(moderator, action);
  expect(await readTarget(target)).toMatchObject(HIDDEN_MESSAGE);
});

test.each([
  ['hide', 'actioned'],
  ['dismiss', 'dismissed'],
] as const)('%s closes the case, marks its report %s and is logged', async (resolution, status) => {
  const target = await createMessageTarget();

  const action = await reportAndResolve(moderator, target, resolution);

  expect(await readCase(target)).toBeNull();
  expect(await listReports(target)).toMatchObject([{ status }]);
  expect(action).toMatchObject({
    resolution,
    moderatorId: moderator.uid,
    moderationCase: { target },
    undoneAt: null,
  });
});

test('an undo reopens the case and its report', async () => {
  const target = await createMessageTarget();
  const action = await reportAndResolve(moderator, target, 'hide');

  await undoAction(moderator, action);

  expect(await readCase(target)).toMatchObject({ reasonCounts: { spam: 1 } });
  expect(await listReports(target)).toMatchObject([{ status: 'open' }]);
});

test('a repeated undo is rejected and counts no report twice', async () => {
  const target = await createMessageTarget();
  const action = await reportAndResolve(moderator, target, 'hide');
  await undoAction(moderator, action);

  await expect(undoAction(moderator, action)).rejects.toMatchObject({
    details: { reason: 'report_already_resolved' },
  });
  expect(await readCase(target)).toMatchObject({ reasonCounts: { spam: 1 } });
});

test('a resolved case cannot be resolved again', async () => {
  const target = await createMessageTarget();
  await reportAndResolve(moderator, target, 'dismiss');

  await expect(resolveCase(moderator, target, 'hide')).rejects.toMatchObject({
    details: { reason: 'report_already_resolved' },
  });
});

describe('a moderator whose own message is reported', () => {
  const expectedError = { details: { reason: 'report_about_moderator' } };

  test('cannot resolve the case', async () => {
    const target = await createMessageTarget(moderator);

    await expect(reportAndResolve(moderator, target, 'dismiss')).rejects.toMatchObject(
      expectedError,
    );
  });

  test('cannot undo the decision', async () => {
    const author = await createTestUser({ isLinked: true, role: 'moderator' });
    const action = await reportAndResolve(moderator, await createMessageTarget(author), 'hide');

    await expect(undoAction(author, action)).rejects.toMatchObject(expectedError);
  });
});

test.each([
  ['resolveReport', { caseId: 'case1', resolution: 'hide' }],
  ['getCaseContext', { caseId: 'case1' }],
  ['undoModerationAction', { actionId: 'action1' }],
])('%s rejects a former moderator whose token has the claim', async (name, request) => {
  const user = await createTestUser({ isLinked: true, role: 'moderator' });
  await adminFirestore.doc(`users/${user.uid}`).update({ role: 'reader' });

  await expect(user.callFunction(name, request)).rejects.toMatchObject({
    details: { reason: 'not_moderator' },
  });
});

import '../support/separateProject';

import {
  type Book,
  DAY_MS,
  type ListEntry,
  MAX_PAST_BOOKS,
  proposeMilestones,
} from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import * as clubFunctions from '../../functions/src/clubs';
import { syncClubBooks } from '../../functions/src/clubs/clubBooks';
import { requireClubMember } from '../../functions/src/clubs/clubDocuments';
import { publishClubProgress } from '../../functions/src/clubs/memberProgress';
import { syncMemberHandle } from '../../functions/src/clubs/membership';
import { adminFirestore, readFields } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

type ReadingFunctionName = Extract<
  keyof typeof clubFunctions,
  `${'set' | 'start' | 'suggest' | 'close'}Club${string}`
>;

const [PIRANESI, KINDRED, CIRCE] = ['Piranesi', 'Kindred', 'Circe'].map(getCatalogBook);
const MILESTONES = proposeMilestones('2027-01-03', '2027-01-31');

async function createClub(book: Book | null = PIRANESI) {
  const [owner, member, requester] = await Promise.all(
    [1, 2, 3].map(() => createStoredUser({ isLinked: true })),
  );
  const { clubId } = await startTestClub(owner, [member], [requester]);
  const call = (user: { id: string }, name: ReadingFunctionName, request: object) =>
    runCallable(clubFunctions[name], user, { clubId, ...request });
  await call(owner, 'setClubBook', { book, isCurrentBookFinished: false });
  const readClub = async () => (await requireClubMember(clubId, owner.id)).club;
  const readMember = async () => (await requireClubMember(clubId, member.id)).member;
  const updateClub = (fields: object) => adminFirestore.doc(`clubs/${clubId}`).update(fields);
  return { clubId, owner, member, requester, call, readClub, readMember, updateClub };
}

async function createClubWithPoll(book: Book | null = PIRANESI) {
  const club = await createClub(book);
  const pollId = 'next';
  await club.call(club.owner, 'startClubPoll', { pollId, closesAt: Date.now() + DAY_MS });
  await club.call(club.owner, 'suggestClubBook', { pollId, book: KINDRED });
  await club.call(club.member, 'suggestClubBook', { pollId, book: CIRCE });
  const vote = (user: { id: string }, { id: candidateId }: Book, isSelected = true) =>
    club.call(user, 'setClubVote', { pollId, candidateId, isSelected });
  const passClosingTime = () => club.updateClub({ 'poll.closesAt': Date.now() - 1000 });
  return { ...club, pollId, vote, passClosingTime };
}

async function saveProgress(user: { uid: string }, book: Book, changes: Partial<ListEntry>) {
  const after = await createTestListEntry(user, { book, status: 'reading', ...changes });
  await publishClubProgress({ before: null, after });
}

describe('polls', () => {
  test('after the closing time a member has the votes counted, and the winner is next', async () => {
    const { owner, member, call, readClub, pollId, vote, passClosingTime } =
      await createClubWithPoll();
    await vote(owner, KINDRED);
    await vote(owner, CIRCE);
    await vote(member, CIRCE);
    await passClosingTime();

    await call(member, 'closeClubPoll', { pollId });

    expect(await readClub()).toMatchObject({
      currentBook: { title: 'Piranesi' },
      nextBook: { title: 'Circe' },
      poll: null,
      members: [{ votedIds: [] }, { votedIds: [] }],
    });
  });

  test('a club without a book starts the winner', async () => {
    const { owner, call, readClub, readMember, pollId, vote } = await createClubWithPoll(null);
    await vote(owner, KINDRED);

    await call(owner, 'closeClubPoll', { pollId });

    expect(await readClub()).toMatchObject({ currentBook: { title: 'Kindred' }, nextBook: null });
    expect(await readMember()).toMatchObject({ progress: { bookId: KINDRED.id, percent: 0 } });
  });

  test('a tie waits for the owner, who alone can break it', async () => {
    const { owner, member, call, readClub, pollId, passClosingTime } = await createClubWithPoll();
    await passClosingTime();
    await call(member, 'closeClubPoll', { pollId });
    expect((await readClub()).poll?.tiedIds).toEqual([KINDRED.id, CIRCE.id]);

    await expect(
      call(member, 'closeClubPoll', { pollId, winnerId: CIRCE.id }),
    ).rejects.toMatchObject({ details: { reason: 'not_club_owner' } });
    await call(owner, 'closeClubPoll', { pollId, winnerId: KINDRED.id });

    expect(await readClub()).toMatchObject({ nextBook: { title: 'Kindred' } });
  });

  test('a poll rejects an eleventh book', async () => {
    const { member, call, pollId, updateClub } = await createClubWithPoll();
    await updateClub({
      'poll.candidates': Array.from({ length: 10 }, (_, index) => ({
        id: `b${index}`,
        book: buildBook(),
      })),
    });

    await expect(call(member, 'suggestClubBook', { pollId, book: CIRCE })).rejects.toMatchObject({
      details: { reason: 'poll_full' },
    });
  });

  test('a repeated vote counts once, and can be withdrawn', async () => {
    const { member, readMember, vote } = await createClubWithPoll();
    await vote(member, CIRCE);
    await vote(member, CIRCE);
    expect((await readMember()).votedIds).toEqual([CIRCE.id]);

    await vote(member, CIRCE, false);

    expect((await readMember()).votedIds).toEqual([]);
  });

  test('a vote for a book outside the poll is rejected', async () => {
    const { member, vote } = await createClubWithPoll();

    await expect(vote(member, PIRANESI)).rejects.toMatchObject({
      details: { reason: 'book_not_found' },
    });
  });

  test('a vote after the closing time is rejected', async () => {
    const { member, vote, passClosingTime } = await createClubWithPoll();
    await passClosingTime();

    await expect(vote(member, CIRCE)).rejects.toMatchObject({ details: { reason: 'poll_closed' } });
  });

  test("a suspended member's vote is rejected", async () => {
    const { member, vote } = await createClubWithPoll();
    const suspendedUntil = new Date(Date.now() + DAY_MS);
    await adminFirestore.doc(`users/${member.id}`).update({ suspendedUntil });

    await expect(vote(member, CIRCE)).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });
});

describe('progress', () => {
  test("only progress in the club's book is shared", async () => {
    const { member, readMember } = await createClub();

    await saveProgress(member, PIRANESI, { percent: 46 });
    await saveProgress(member, CIRCE, { percent: 80 });

    expect((await readMember()).progress).toEqual({ bookId: PIRANESI.id, percent: 46 });
  });

  test('a private entry shares no percent', async () => {
    const { member, readMember } = await createClub();

    await saveProgress(member, PIRANESI, { percent: 46, isPrivate: true });

    expect((await readMember()).progress?.percent).toBeNull();
  });

  test('progress made while sharing is off appears only when it is on again', async () => {
    const { member, call, readMember } = await createClub();
    await call(member, 'setClubSharing', { sharesProgress: false });
    await saveProgress(member, PIRANESI, { percent: 46 });
    expect((await readMember()).progress).toBeNull();

    await call(member, 'setClubSharing', { sharesProgress: true });

    expect((await readMember()).progress?.percent).toBe(46);
  });
});

describe('books and the schedule', () => {
  test('starting a book moves the last one to the history, and its schedule and room follow', async () => {
    const { clubId, owner, call, readClub } = await createClub();
    await call(owner, 'setClubSchedule', { bookId: PIRANESI.id, milestones: MILESTONES });
    expect((await readClub()).milestones).toEqual(MILESTONES);

    await call(owner, 'setClubBook', { book: CIRCE, isCurrentBookFinished: true });
    await call(owner, 'setClubBook', { book: CIRCE, isCurrentBookFinished: true });

    expect(await readClub()).toMatchObject({
      milestones: [],
      pastBooks: [{ book: { title: 'Piranesi' } }],
    });
    expect(await readFields(`rooms/club-${clubId}`)).toMatchObject({ bookId: CIRCE.id });
  });

  test('a full history rejects another book, and loses none', async () => {
    const { owner, call, readClub, updateClub } = await createClub();
    const pastBooks = Array.from({ length: MAX_PAST_BOOKS }, (_, index) => ({
      id: String(index),
      book: KINDRED,
      finishedAt: index,
    }));
    await updateClub({ pastBooks });

    await expect(
      call(owner, 'setClubBook', { book: CIRCE, isCurrentBookFinished: true }),
    ).rejects.toMatchObject({ details: { reason: 'club_history_full' } });
    expect((await readClub()).pastBooks).toEqual(pastBooks);
  });

  test('a schedule for a book that the club has left is rejected', async () => {
    const { owner, call } = await createClub();

    await expect(
      call(owner, 'setClubSchedule', { bookId: CIRCE.id, milestones: MILESTONES }),
    ).rejects.toMatchObject({ details: { reason: 'club_book_changed' } });
  });

  test('a member shares and withdraws a rating of a past book', async () => {
    const { owner, member, call, readClub, readMember } = await createClub();
    await call(owner, 'setClubBook', { book: null, isCurrentBookFinished: true });
    const pastBookId = (await readClub()).pastBooks[0].id;

    await call(member, 'setClubSharing', { pastBookRating: { pastBookId, rating: 4.5 } });
    expect((await readMember()).ratings).toEqual({ [pastBookId]: 4.5 });
    await call(member, 'setClubSharing', { pastBookRating: { pastBookId, rating: null } });

    expect((await readMember()).ratings).toEqual({});
  });

  test("a book's correction reaches a poll that lists it", async () => {
    const { readClub } = await createClubWithPoll();

    await syncClubBooks(CIRCE.id, { ...CIRCE, year: 1999 });

    expect((await readClub()).poll?.candidates[1].book.year).toBe(1999);
  });
});

test("a member's new handle reaches the club", async () => {
  const { member, readMember } = await createClub();
  await adminFirestore.doc(`users/${member.id}`).update({ handle: 'renamed' });

  await syncMemberHandle(member.id);

  expect((await readMember()).handle).toBe('renamed');
});

describe('who may call', () => {
  const OWNER_REQUESTS = [
    ['setClubBook', { book: CIRCE, isCurrentBookFinished: true }],
    ['setClubSchedule', { bookId: PIRANESI.id, milestones: [] }],
    ['startClubPoll', { pollId: 'other', closesAt: Date.now() + DAY_MS }],
    ['closeClubPoll', { pollId: 'next' }],
  ] as const;
  let club: Awaited<ReturnType<typeof createClubWithPoll>>;
  beforeAll(async () => {
    club = await createClubWithPoll();
  });

  test.each(OWNER_REQUESTS)('a member cannot call %s', async (name, request) => {
    await expect(club.call(club.member, name, request)).rejects.toMatchObject({
      details: { reason: 'not_club_owner' },
    });
  });

  test.each([
    ...OWNER_REQUESTS,
    ['suggestClubBook', { pollId: 'next', book: PIRANESI }],
    ['setClubVote', { pollId: 'next', candidateId: CIRCE.id, isSelected: true }],
    ['setClubSharing', { sharesProgress: true }],
  ] as const)('a requester finds no club through %s', async (name, request) => {
    await expect(club.call(club.requester, name, request)).rejects.toMatchObject({
      details: { reason: 'club_not_found' },
    });
  });
});

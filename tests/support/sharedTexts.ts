// Every kind of text that one user writes and another can see. A new kind needs a row here.
import { randomUUID } from 'node:crypto';

import {
  type BookDetails,
  createBookId,
  type CreateCustomBookRequest,
  type EventInput,
  getBookRoomId,
  getEventRoomId,
  type ListEntry,
  type ReportTarget,
  serializeListEntry,
} from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { publishListEntry } from '../../functions/src/social/publishListEntry';
import { writeMessageAs } from './clientWrites';
import { commitListChange } from './commitListChange';
import { createTestUser, type TestUser } from './createTestUser';
import {
  buildBook,
  buildCustomBookRequest,
  buildEventInput,
  buildFinishedFields,
  buildListEntry,
  createUniqueId,
  TEST_PLACE,
} from './factories';
import { addRoomMember, createTestRoom } from './rooms';
import { createTestFollow } from './social';

export interface PublishedText {
  target: ReportTarget;
  /** The documents from which the viewer's device reads the text. */
  documentPaths: string[];
  /** The route that shows it. */
  screenPath: string;
}

/** Writes `text` as the author, by the path that the app uses. */
type TextWriter = (text: string) => Promise<PublishedText>;
type SetUp = (author: TestUser, viewer: TestUser) => Promise<TextWriter> | TextWriter;

interface SharedTextKind {
  name: string;
  setUp: SetUp;
  /** While the author is suspended, the write is `refused`, or is kept but `unshared`. */
  suspension: 'refused' | 'unshared';
  /** A slur is `refused` by the server, or `masked` by the viewer's device. */
  filter: 'refused' | 'masked' | 'none';
  /** A block makes the text `unreadable`, or the blocker's device leaves it out (`omitted`). */
  block: 'unreadable' | 'omitted' | 'none';
}

function createMessageWriter(author: TestUser, roomId: string): TextWriter {
  return async (body) => {
    const id = randomUUID();
    await writeMessageAs(author, roomId, { id, body });
    return {
      target: { type: 'message', id, roomId },
      documentPaths: [`rooms/${roomId}/messages/${id}`, `rooms/${roomId}`],
      screenPath: `/room/${roomId}`,
    };
  };
}

const setUpRoomMessage: SetUp = async (author) => {
  const room = await createTestRoom();
  await addRoomMember(room.id, author.id);
  return createMessageWriter(author, room.id);
};

const setUpEventMessage: SetUp = async (author, viewer) => {
  const host = await createTestUser({ isLinked: true });
  const eventId = randomUUID();
  await host.callFunction('createEvent', { eventId, input: buildEventInput() });
  await author.callFunction('joinEvent', { eventId });
  await viewer.callFunction('joinEvent', { eventId });
  return createMessageWriter(author, getEventRoomId(eventId));
};

const setUpHandle: SetUp = (author) => async (handle) => {
  await author.callFunction('changeHandle', { handle });
  return {
    target: { type: 'user', id: author.id },
    documentPaths: [`publicProfiles/${author.id}`],
    screenPath: `/reader/${author.id}`,
  };
};

/** The text arrives by an edit, after the viewer has joined. */
function setUpEventField(buildFields: (text: string) => Partial<EventInput>): SetUp {
  return async (author, viewer) => {
    const eventId = randomUUID();
    await author.callFunction('createEvent', { eventId, input: buildEventInput() });
    await viewer.callFunction('joinEvent', { eventId });
    return async (text) => {
      const input = buildEventInput(buildFields(text));
      await author.callFunction('updateEvent', { eventId, input });
      return {
        target: { type: 'event', id: eventId },
        documentPaths: [
          ...['events', 'eventDirections', 'eventOnlineUrls'].map((name) => `${name}/${eventId}`),
          `rooms/${getEventRoomId(eventId)}`,
        ],
        screenPath: `/meetup/${eventId}`,
      };
    };
  };
}

function describeBookRecord(bookId: string): PublishedText {
  return {
    target: { type: 'book', id: bookId },
    documentPaths: [`books/${bookId}`, `rooms/${getBookRoomId(bookId)}`],
    screenPath: `/book/${bookId}`,
  };
}

function setUpNewBook(buildFields: (text: string) => Partial<CreateCustomBookRequest>): SetUp {
  return (author) => async (text) => {
    const request = buildCustomBookRequest(buildFields(text));
    await author.callFunction('createCustomBook', request);
    return describeBookRecord(request.bookId);
  };
}

function setUpBookEdit(buildFields: (text: string) => Partial<BookDetails>): SetUp {
  return async (author) => {
    const request = buildCustomBookRequest();
    await author.callFunction('createCustomBook', request);
    return async (text) => {
      const { bookId } = await author.callFunction<{ bookId: string }>('updateCustomBook', {
        bookId: request.bookId,
        details: { ...request, series: null, ...buildFields(text) },
        cover: 'keep',
      });
      return describeBookRecord(bookId);
    };
  };
}

function buildImportedBook(title: string) {
  const author = createUniqueId('Author');
  return buildBook({ id: createBookId(title, author), source: 'imported', title, author });
}

const setUpPublishedImport: SetUp = (author) => async (title) => {
  const unsyncedBook = buildImportedBook(title);
  await author.callFunction('createBookRoom', { bookId: unsyncedBook.id, unsyncedBook });
  return describeBookRecord(unsyncedBook.id);
};

/** The author finishes a book, which reaches their public list and the viewer's feed. */
function setUpEntryField(
  type: 'entry' | 'review',
  buildFields: (text: string) => Partial<ListEntry>,
  screen: 'list' | 'feed' | 'book',
): SetUp {
  return async (author, viewer) => {
    await createTestFollow(viewer, author);
    return async (text) => {
      const fields = { ...buildFinishedFields(), ...buildFields(text) };
      const entry = buildListEntry({ userId: author.id, ...fields });
      const entryPath = `listEntries/${entry.id}`;
      await commitListChange(author, entry.id, null, serializeListEntry(entry, serverTimestamp()));
      // Also run here, so that a test need not wait for the trigger to find the feed unchanged.
      await publishListEntry({ before: null, after: entry });
      const feedItemPath = `feedItems/${viewer.id}_${entry.id}_finished`;
      const screenPaths = {
        list: `/reader/${author.id}`,
        feed: '/readers',
        book: `/reviews/${entry.bookId}`,
      };
      return {
        target: { type, id: entry.id },
        documentPaths: [screen === 'feed' ? feedItemPath : entryPath],
        screenPath: screenPaths[screen],
      };
    };
  };
}

const MESSAGE = { suspension: 'refused', filter: 'masked', block: 'omitted' } as const;
const EVENT = { suspension: 'refused', block: 'unreadable' } as const;
/** A book belongs to everyone who reads it, and a profile must not reveal a block. */
const SHARED_NAME = { suspension: 'refused', filter: 'refused', block: 'none' } as const;
const ENTRY = { filter: 'masked', block: 'unreadable' } as const;

export const SHARED_TEXT_KINDS: SharedTextKind[] = [
  { name: 'a room message', setUp: setUpRoomMessage, ...MESSAGE },
  { name: 'a message in an event room', setUp: setUpEventMessage, ...MESSAGE },
  { name: 'a handle', setUp: setUpHandle, ...SHARED_NAME },
  {
    name: 'an event title',
    setUp: setUpEventField((title) => ({ title })),
    ...EVENT,
    filter: 'refused',
  },
  {
    name: 'a venue name',
    setUp: setUpEventField((name) => ({ place: { ...TEST_PLACE, name } })),
    ...EVENT,
    filter: 'refused',
  },
  {
    name: 'a venue area',
    setUp: setUpEventField((area) => ({ place: { ...TEST_PLACE, area } })),
    ...EVENT,
    filter: 'refused',
  },
  {
    name: 'an event description',
    setUp: setUpEventField((description) => ({ description })),
    ...EVENT,
    filter: 'masked',
  },
  {
    name: 'event directions',
    setUp: setUpEventField((directions) => ({ directions })),
    ...EVENT,
    filter: 'masked',
  },
  {
    name: 'an event link',
    setUp: setUpEventField((text) => ({
      mode: 'online',
      onlineUrl: `https://example.com/${text}`,
    })),
    ...EVENT,
    // The random letters of a meeting code can spell a slur.
    filter: 'none',
  },
  { name: 'a typed title', setUp: setUpNewBook((title) => ({ title })), ...SHARED_NAME },
  { name: 'a typed author', setUp: setUpNewBook((author) => ({ author })), ...SHARED_NAME },
  { name: 'an edited title', setUp: setUpBookEdit((title) => ({ title })), ...SHARED_NAME },
  {
    name: 'a series name',
    setUp: setUpBookEdit((name) => ({ series: { name, number: 1 } })),
    ...SHARED_NAME,
  },
  { name: 'an imported title with a room', setUp: setUpPublishedImport, ...SHARED_NAME },
  {
    name: "a review on its book's page",
    setUp: setUpEntryField('review', (review) => ({ review }), 'book'),
    ...ENTRY,
    suspension: 'refused',
  },
  ...(['list', 'feed'] as const).flatMap((screen): SharedTextKind[] => [
    {
      name: `an imported title in a ${screen}`,
      setUp: setUpEntryField('entry', (title) => ({ book: buildImportedBook(title) }), screen),
      ...ENTRY,
      suspension: 'unshared',
    },
    {
      name: `an altered catalog title in a ${screen}`,
      setUp: setUpEntryField('entry', (title) => ({ book: buildBook({ title }) }), screen),
      ...ENTRY,
      suspension: 'unshared',
    },
    {
      name: `a review in a ${screen}`,
      setUp: setUpEntryField('review', (review) => ({ review }), screen),
      ...ENTRY,
      suspension: 'refused',
    },
  ]),
];

export async function setUpSharedText({ setUp }: Pick<SharedTextKind, 'setUp'>) {
  const [author, viewer] = await Promise.all([
    createTestUser({ isLinked: true, listVisibility: 'public' }),
    createTestUser({ isLinked: true }),
  ]);
  return { author, viewer, writeText: await setUp(author, viewer) };
}

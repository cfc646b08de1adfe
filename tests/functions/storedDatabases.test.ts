import '../support/separateProject';

import * as domain from '@inkgrove/domain';

import { adminFirestore } from '../support/admin';
import {
  runAllMigrations,
  VERSION_1,
  VERSION_2,
  writeStoredDatabase,
} from '../support/storedFormats';

const SCHEMAS_BY_COLLECTION = {
  activities: domain.activitySchema,
  attendances: domain.attendanceSchema,
  blocks: domain.blockSchema,
  bookCovers: domain.bookCoverSchema,
  bookMarks: domain.bookMarksDocumentSchema,
  books: domain.customBookSchema,
  clubJoinRequests: domain.clubJoinRequestSchema,
  clubs: domain.clubSchema,
  deletionRequests: domain.deletionRequestSchema,
  emailAccounts: domain.emailAccountSchema,
  eventOnlineUrls: domain.eventOnlineUrlSchema,
  events: domain.eventSchema,
  feedItems: domain.feedItemSchema,
  follows: domain.followSchema,
  journalEntries: domain.journalChangeSchema,
  listEntries: domain.listEntrySchema,
  messages: domain.messageSchema,
  moderationActions: domain.moderationActionSchema,
  moderationCases: domain.moderationCaseSchema,
  notifications: domain.notificationSchema,
  publicProfiles: domain.publicProfileSchema,
  reactions: domain.reactionSchema,
  reports: domain.reportSchema,
  roomMembers: domain.roomMemberSchema,
  rooms: domain.roomSchema,
  starEvents: domain.starEventSchema,
  users: domain.userSchema,
  waitlistEntries: domain.waitlistEntrySchema,
};

async function listSchemaErrors() {
  const errors = [];
  for (const [collectionId, schema] of Object.entries(SCHEMAS_BY_COLLECTION)) {
    const { docs } = await adminFirestore.collectionGroup(collectionId).get();
    for (const document of docs) {
      const { error } = schema.safeParse({ ...document.data(), id: document.id });
      errors.push(...(error ? [`${document.ref.path}: ${error.message}`] : []));
    }
  }
  return errors;
}

describe.each([VERSION_1, VERSION_2])('a database of format version $version', (storedFormat) => {
  beforeEach(() => writeStoredDatabase(storedFormat));

  test("every document fits today's schema before the migrations have run", async () => {
    expect(await listSchemaErrors()).toEqual([]);
  });

  test("every document fits today's schema after the migrations", async () => {
    await runAllMigrations();

    expect(await listSchemaErrors()).toEqual([]);
  });

  test('the migrations delete nothing but the unused roomChanges, and the polls that they embed', async () => {
    await runAllMigrations();

    const documents = await adminFirestore.getAll(
      ...Object.keys(storedFormat.documents).map((documentPath) =>
        adminFirestore.doc(documentPath),
      ),
    );
    const deletedPaths = documents.filter(({ exists }) => !exists).map(({ ref }) => ref.path);
    expect(deletedPaths.filter((path) => !/^roomChanges\/|\/polls\//.test(path))).toEqual([]);
  });

  test('a second run of the migrations changes nothing', async () => {
    await runAllMigrations();

    expect(await runAllMigrations()).toBe(0);
  });
});

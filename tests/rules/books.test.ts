import { serializeListEntry } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { commitListChange } from '../support/commitListChange';
import { buildBook, buildListEntry } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
} from '../support/rules';

async function seedCustomBook({ createdBy = 'creator', hidden = false } = {}) {
  const book = buildBook({ source: 'custom', hasCover: true });
  await seedDocument(`books/${book.id}`, { ...book, createdBy, createdAt: Date.now(), hidden });
  await seedDocument(`bookCovers/${book.id}`, { jpegBase64: 'AAAA' });
  return book.id;
}

describe.each(['books', 'bookCovers'])('%s', (collectionId) => {
  test('any user reads the document of a visible book', async () => {
    const user = await createRulesUser();

    await assertSucceeds(user.getDocument(`${collectionId}/${await seedCustomBook()}`));
  });

  test('a user cannot read the document of a hidden book', async () => {
    const user = await createRulesUser();

    await assertFails(
      user.getDocument(`${collectionId}/${await seedCustomBook({ hidden: true })}`),
    );
  });

  test('a signed-out client cannot read', async () => {
    await assertFails(
      createRulesClient(null).getDocument(`${collectionId}/${await seedCustomBook()}`),
    );
  });

  test('only a signed-in user gets a document that does not exist', async () => {
    const user = await createRulesUser();

    await assertSucceeds(user.getDocument(`${collectionId}/missing`));
    await assertFails(createRulesClient(null).getDocument(`${collectionId}/missing`));
  });

  test('not even the creator writes directly', async () => {
    const user = await createRulesUser();
    const documentPath = `${collectionId}/${await seedCustomBook({ createdBy: user.uid })}`;

    await assertFails(user.setDocument(`${collectionId}/new`, { createdBy: user.uid }));
    await assertFails(user.updateDocument(documentPath, { title: 'Other' }));
    await assertFails(user.deleteDocument(documentPath));
  });
});

test('a query on books must exclude hidden ones', async () => {
  const user = await createRulesUser();

  await assertSucceeds(user.listDocuments('books', { hidden: false }));
  await assertFails(user.listDocuments('books'));
});

test('a moderator reads the cover of a hidden book', async () => {
  const user = await createRulesUser({ isLinked: true, role: 'moderator' });

  await assertSucceeds(user.getDocument(`bookCovers/${await seedCustomBook({ hidden: true })}`));
});

test('only its publisher reads who published a book from a list, and nobody writes it', async () => {
  const [owner, otherUser] = [await createRulesUser(), await createRulesUser()];
  const documentPath = `bookCreators/${buildBook().id}`;
  await seedDocument(documentPath, { userId: owner.uid });

  await assertSucceeds(owner.getDocument(documentPath));
  await assertFails(otherUser.getDocument(documentPath));
  await assertFails(otherUser.listDocuments('bookCreators', { userId: owner.uid }));
  await assertFails(otherUser.setDocument(documentPath, { userId: otherUser.uid }));
});

describe('entryCovers', () => {
  async function seedEntryCover(userId: string) {
    const documentPath = `entryCovers/${userId}_${buildBook().id}`;
    await seedDocument(documentPath, { userId, coverId: 'cover', jpegBase64: 'AAAA' });
    return documentPath;
  }

  test('only the owner reads a photo, even when their list is public', async () => {
    const owner = await createRulesUser({ isLinked: true, listVisibility: 'public' });
    const moderator = await createRulesUser({ isLinked: true, role: 'moderator' });
    const documentPath = await seedEntryCover(owner.uid);

    await assertSucceeds(owner.getDocument(documentPath));
    await assertFails(moderator.getDocument(documentPath));
    await assertFails(moderator.listDocuments('entryCovers', { userId: owner.uid }));
  });

  test('not even the owner writes directly', async () => {
    const owner = await createRulesUser();

    await assertFails(owner.updateDocument(await seedEntryCover(owner.uid), { coverId: 'other' }));
  });
});

describe("an entry's book", () => {
  async function writeEntryWithBook(bookFields: object) {
    const user = await createRulesUser();
    const entry = buildListEntry({ userId: user.uid });
    return commitListChange(user, entry.id, null, {
      ...serializeListEntry(entry, serverTimestamp()),
      book: { ...entry.book, ...bookFields },
    });
  }

  test('takes a series and 10 ISBNs', async () => {
    const isbns = Array.from({ length: 10 }, () => '9780441172719');

    await assertSucceeds(writeEntryWithBook({ series: { name: 'Dune', number: 2.5 }, isbns }));
  });

  test.each([
    ['11 ISBNs', { isbns: Array.from({ length: 11 }, () => '9780441172719') }],
    ['text as an ISBN', { isbns: ['not an ISBN'] }],
    ['a series name of 201 characters', { series: { name: 'a'.repeat(201), number: 1 } }],
    ['another field in its series', { series: { name: 'Dune', number: 1, note: 'a' } }],
    ['text as a series number', { series: { name: 'Dune', number: 'one' } }],
  ])('rejects %s', async (_, bookFields) => {
    await assertFails(writeEntryWithBook(bookFields));
  });
});

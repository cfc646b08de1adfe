import { buildBook } from '../support/factories';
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

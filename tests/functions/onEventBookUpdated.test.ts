import { adminFirestore, waitUntilFieldsMatch, writeDocument } from '../support/admin';
import { createTestEvent } from '../support/events';
import { buildBook } from '../support/factories';

const REDACTED_FIELDS = { title: 'Hidden book', author: 'Removed by a moderator', hasCover: false };

test.each([
  ['hiding a custom book redacts', true, {}, REDACTED_FIELDS],
  ['restoring a custom book restores', false, REDACTED_FIELDS, {}],
])('%s its copy in an event', async (_, hidden, initialFields, expectedFields) => {
  const book = buildBook({ source: 'custom', hasCover: true });
  const customFields = { createdBy: null, createdAt: Date.now(), hidden: !hidden };
  await writeDocument(`books/${book.id}`, { ...book, ...customFields });
  const event = await createTestEvent({ bookId: book.id, book: { ...book, ...initialFields } });

  await adminFirestore.doc(`books/${book.id}`).update({ hidden });

  await waitUntilFieldsMatch(`events/${event.id}`, { book: { ...book, ...expectedFields } });
});

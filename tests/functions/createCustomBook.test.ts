import { createBookId, DAY_MS } from '@inkgrove/domain';

import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestCustomBook } from '../support/customBooks';
import { buildCustomBookRequest, createUniqueId } from '../support/factories';

/** Returns the sample cover with its first `searchHex` bytes replaced. */
function editCover(searchHex: string, replacementHex: string) {
  const hex = Buffer.from(SAMPLE_COVER_BASE64, 'base64').toString('hex');
  return {
    jpegBase64: Buffer.from(hex.replace(searchHex, replacementHex), 'hex').toString('base64'),
  };
}

test('createCustomBook stores the book, and its cover in a separate document', async () => {
  const user = await createTestUser();
  const title = createUniqueId('Salt');
  const request = buildCustomBookRequest({
    title: ` ${title} `,
    cover: { jpegBase64: SAMPLE_COVER_BASE64 },
  });

  await user.callFunction('createCustomBook', request);

  expect(await readFields(`books/${request.bookId}`)).toMatchObject({
    source: 'custom',
    title,
    hasCover: true,
    hidden: false,
    createdBy: user.uid,
  });
  expect(await readFields(`bookCovers/${request.bookId}`)).toEqual({
    jpegBase64: SAMPLE_COVER_BASE64,
  });
});

test('createCustomBook removes EXIF data from a cover', async () => {
  const exifSegmentHex = `ffe1000b${Buffer.from('Exif\0\0GPS').toString('hex')}`;

  const { bookId } = await createTestCustomBook({
    cover: editCover('ffd8', `ffd8${exifSegmentHex}`),
  });

  expect(await readFields(`bookCovers/${bookId}`)).toEqual({ jpegBase64: SAMPLE_COVER_BASE64 });
});

test('a resend by the creator does not unhide the book', async () => {
  const user = await createTestUser();
  const request = buildCustomBookRequest();
  await user.callFunction('createCustomBook', request);
  await adminFirestore.doc(`books/${request.bookId}`).update({ hidden: true });

  await expect(user.callFunction('createCustomBook', request)).rejects.toMatchObject({
    details: { reason: 'book_not_found' },
  });
  expect(await readFields(`books/${request.bookId}`)).toMatchObject({ hidden: true });
});

test('a resend by the creator does not restore a removed cover', async () => {
  const user = await createTestUser();
  const request = buildCustomBookRequest({ cover: { jpegBase64: SAMPLE_COVER_BASE64 } });
  await user.callFunction('createCustomBook', request);
  await adminFirestore.doc(`books/${request.bookId}`).update({ hasCover: false, coverVersion: 1 });

  await user.callFunction('createCustomBook', request);

  expect(await readFields(`books/${request.bookId}`)).toMatchObject({ hasCover: false });
});

test("createCustomBook leaves another user's book as it is", async () => {
  const request = await createTestCustomBook({ year: 2019 });
  const user = await createTestUser();

  const response = await user.callFunction('createCustomBook', {
    ...request,
    year: 1999,
    cover: { jpegBase64: SAMPLE_COVER_BASE64 },
  });

  expect(response).toEqual({ bookId: request.bookId, isCoverUsed: false });
  expect(await readFields(`books/${request.bookId}`)).toMatchObject({
    year: 2019,
    hasCover: false,
  });
});

test('createCustomBook does not store a book under the derived id of another', async () => {
  const bookId = createBookId(createUniqueId('Unpublished'), 'Ana Reyes');
  const request = buildCustomBookRequest({ bookId });

  const response = await (await createTestUser()).callFunction('createCustomBook', request);

  expect(response).toMatchObject({ bookId: createBookId(request.title, request.author) });
  expect(await readFields(`books/${bookId}`)).toBeNull();
});

test.each([
  ['an empty title', { title: ' ' }],
  ['more than 20,000 pages', { totalPages: 20_001 }],
  ['a cover that is not a JPEG', { cover: editCover('ffd8', '8950') }],
  ['a truncated cover', { cover: { jpegBase64: SAMPLE_COVER_BASE64.slice(0, 40) } }],
  ['a cover 601 px wide', { cover: editCover('00080258', '00080259') }],
])('createCustomBook rejects %s', async (_, overrides) => {
  const user = await createTestUser();

  await expect(
    user.callFunction('createCustomBook', buildCustomBookRequest(overrides)),
  ).rejects.toMatchObject({ details: { reason: 'invalid_request' } });
});

test('createCustomBook rejects a suspended user', async () => {
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

  await expect(
    user.callFunction('createCustomBook', buildCustomBookRequest()),
  ).rejects.toMatchObject({ details: { reason: 'account_suspended' } });
});

test('createCustomBook accepts the 50th book of a day and rejects the 51st', async () => {
  const user = await createTestUser();
  await writeDocument(`rateLimits/createCustomBook_${user.uid}`, {
    count: 49,
    expiresAt: Date.now() + DAY_MS,
  });

  await user.callFunction('createCustomBook', buildCustomBookRequest());

  await expect(
    user.callFunction('createCustomBook', buildCustomBookRequest()),
  ).rejects.toMatchObject({ details: { reason: 'custom_book_limit' } });
});

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { generateHandle } from './handles';

function createFakeTransaction(takenIdPattern: RegExp) {
  const getAll = async (...references: DocumentReference[]) =>
    references.map(({ id }) => ({ exists: takenIdPattern.test(id) }));
  return { getAll } as unknown as Transaction;
}

test('generateHandle uses four digits while they are available', async () => {
  expect(await generateHandle(createFakeTransaction(/^$/))).toMatch(/^Reader-[1-9]\d{3}$/);
});

test('generateHandle uses five digits when every four-digit handle is taken', async () => {
  expect(await generateHandle(createFakeTransaction(/^reader-\d{4}$/))).toMatch(/^Reader-\d{5}$/);
});

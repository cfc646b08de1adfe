import { z } from 'zod';

import { FakeDeviceStorage } from '../../../dev/fakes/FakeDeviceStorage';
import { waitUntil } from '../../../tests/support/waitUntil';
import type { Session } from '../session/Session';
import { createUserStorage } from './createUserStorage';
import {
  getCopyStore,
  MAX_CHARACTERS_PER_KIND,
  MAX_COPY_AGE_MS,
  parseDeviceCopy,
  removeDeviceCopies,
  saveDeviceCopy,
} from './deviceCopies';

const THIRD_OF_LIMIT = 'x'.repeat(MAX_CHARACTERS_PER_KIND / 3);

async function openSession(deviceStorage = new FakeDeviceStorage(), time = 0) {
  const session = {
    storage: createUserStorage(deviceStorage, 'ana'),
    clock: { getTime: () => time },
  } as Session;
  await waitUntil(() => getCopyStore(session, 'eventList').getState().isLoaded, { intervalMs: 1 });
  return session;
}

function listCopies(session: Session) {
  return getCopyStore(session, 'eventList').getState().value;
}

function listCopyIds(session: Session) {
  return listCopies(session).map(({ id }) => id);
}

function parseCopies(session: Session, schema: z.ZodTypeAny) {
  return listCopies(session).map((copy) => parseDeviceCopy(session, copy, schema));
}

test('the oldest copy is evicted past the size limit', async () => {
  const session = await openSession();

  ['first', 'second', 'first', 'third'].forEach((id) =>
    saveDeviceCopy(session, 'eventList', id, THIRD_OF_LIMIT),
  );

  expect(listCopyIds(session)).toEqual(['third', 'first']);
});

test('an oversized value removes its outdated copy, and evicts no other', async () => {
  const session = await openSession();
  saveDeviceCopy(session, 'eventList', 'other', 'text');
  saveDeviceCopy(session, 'eventList', 'large', 'text');

  saveDeviceCopy(session, 'eventList', 'large', THIRD_OF_LIMIT.repeat(4));

  expect(listCopyIds(session)).toEqual(['other']);
});

test.each([
  [MAX_COPY_AGE_MS - 1, 'text'],
  [MAX_COPY_AGE_MS, undefined],
])('a session %i ms later reads %s', async (time, expectedValue) => {
  const deviceStorage = new FakeDeviceStorage();
  saveDeviceCopy(await openSession(deviceStorage), 'eventList', 'list', 'text');

  const laterSession = await openSession(deviceStorage, time);

  expect(parseCopies(laterSession, z.string())).toEqual([expectedValue]);
});

test('a copy that fails its schema is reported and not returned', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const session = await openSession();
  saveDeviceCopy(session, 'eventList', 'list', 'text');

  expect(parseCopies(session, z.number())).toEqual([undefined]);
  expect(warnSpy).toHaveBeenCalledTimes(1);
});

test('removal takes the copies whose id or value contains the document id', async () => {
  const session = await openSession();
  saveDeviceCopy(session, 'eventList', 'club/lanterns', []);
  saveDeviceCopy(session, 'eventList', 'going', [{ clubId: 'lanterns' }]);
  saveDeviceCopy(session, 'eventList', 'online', [{ clubId: null }]);

  removeDeviceCopies(session, 'lanterns');

  expect(listCopyIds(session)).toEqual(['online']);
});

import { AppError, DAY_MS, MINUTE_MS } from '@inkgrove/domain';
import { z } from 'zod';

import { FakeDeviceStorage } from '../../../dev/fakes/FakeDeviceStorage';
import { buildUser } from '../../../tests/support/factories';
import { openTestOutbox } from '../../../tests/support/openTestOutbox';

const PERMISSION_ERROR = new AppError('permission_denied', 'denied');
const SERVER_FAULT = { code: 'functions/internal', message: 'INTERNAL [500]' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
});

test('operations survive a restart and are sent in order', async () => {
  const texts = Array.from({ length: 12 }, (_, index) => `note ${index}`);
  const firstRun = await openTestOutbox();
  await Promise.all(texts.map((text) => firstRun.enqueueText(text)));

  const secondRun = await openTestOutbox({}, firstRun.deviceStorage);
  await secondRun.flushOnline();

  expect(secondRun.getSentTexts()).toEqual(texts);
});

test('a delivered operation leaves the device', async () => {
  const outbox = await openTestOutbox();
  await outbox.enqueueText('first');

  await outbox.flushOnline();

  expect(await outbox.deviceStorage.getAllKeys()).toEqual([]);
});

test.each(['unreachable', 'unauthenticated'] as const)(
  'an %s error never counts as a rejection',
  async (reason) => {
    const outbox = await openTestOutbox();
    outbox.send.mockRejectedValue(new AppError(reason, reason));
    await outbox.enqueueText('first');

    await outbox.flushOnline();

    expect(outbox.getOperations()).toMatchObject([{ rejectionCount: 0, failureReason: null }]);
  },
);

test('a related operation waits for three rejections of the one before it', async () => {
  const outbox = await openTestOutbox({ getOrderKey: () => 'room' });
  outbox.send.mockImplementation(({ text }) =>
    text === 'first' ? Promise.reject(PERMISSION_ERROR) : Promise.resolve(),
  );
  await outbox.enqueueText('first');
  await outbox.enqueueText('second');

  await outbox.flushOnline();

  expect(outbox.getSentTexts()).toEqual(['first', 'first', 'first', 'second']);
});

test('an operation outlasts a server fault of five minutes', async () => {
  const onRolledBack = jest.fn();
  const outbox = await openTestOutbox({ onRolledBack });
  outbox.send.mockRejectedValue(SERVER_FAULT);
  await outbox.enqueueText('first');
  await outbox.flushOnline(5 * MINUTE_MS);

  outbox.send.mockResolvedValue();
  await outbox.flushOnline();

  expect(onRolledBack).not.toHaveBeenCalled();
  expect(outbox.getOperations()).toEqual([]);
});

test('an operation fails after 20 server faults', async () => {
  const outbox = await openTestOutbox();
  outbox.send.mockRejectedValue(SERVER_FAULT);
  await outbox.enqueueText('first');

  await outbox.flushOnline();

  expect(outbox.getOperations()).toMatchObject([{ rejectionCount: 20, failureReason: 'unknown' }]);
});

test('a suspension becomes the failure reason', async () => {
  const outbox = await openTestOutbox();
  outbox.state.user = buildUser({ suspendedUntil: Date.now() + DAY_MS });
  outbox.send.mockRejectedValue(PERMISSION_ERROR);
  await outbox.enqueueText('first');

  await outbox.flushOnline();

  expect(outbox.getOperations()).toMatchObject([
    { failureReason: 'account_suspended', payload: { text: 'first' } },
  ]);
});

test('a rate-limited operation waits for the delay that its handler returns', async () => {
  const outbox = await openTestOutbox({ inspectTarget: () => Promise.resolve({ waitMs: 60_000 }) });
  outbox.send.mockRejectedValue(PERMISSION_ERROR);
  await outbox.enqueueText('first');

  await outbox.flushOnline(59_000);

  expect(outbox.send).toHaveBeenCalledTimes(1);
});

test('a rejected resend whose target exists counts as delivered', async () => {
  const onDelivered = jest.fn();
  const outbox = await openTestOutbox({
    inspectTarget: () => Promise.resolve('duplicate'),
    onDelivered,
  });
  outbox.send.mockRejectedValue(PERMISSION_ERROR);
  await outbox.enqueueText('first');

  await outbox.flushOnline();

  expect(onDelivered.mock.calls).toEqual([[{ text: 'first' }, 'duplicate']]);
});

test('a handler with onRolledBack receives the reason, and the operation leaves the queue', async () => {
  const onRolledBack = jest.fn();
  const outbox = await openTestOutbox({ onRolledBack });
  outbox.send.mockRejectedValue(PERMISSION_ERROR);
  await outbox.enqueueText('first');

  await outbox.flushOnline();

  expect(onRolledBack.mock.calls).toEqual([[{ text: 'first' }, 'permission_denied']]);
  expect(outbox.getOperations()).toEqual([]);
});

test('an operation is not coalesced into one that is being sent', async () => {
  const outbox = await openTestOutbox({ mergePayloads: (_queued, next) => next });
  outbox.send.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await outbox.enqueueText('a', 'target');
  await outbox.flushOnline(50);

  await outbox.enqueueText('b', 'target');
  await outbox.flushOnline();

  expect(outbox.getSentTexts()).toEqual(['a', 'b']);
});

test('operations on one target coalesce', async () => {
  const outbox = await openTestOutbox({
    mergePayloads: (queued, next) => ({ text: queued.text + next.text }),
  });
  await outbox.enqueueText('a', 'target');
  await outbox.enqueueText('b', 'target');

  await outbox.flushOnline();

  expect(outbox.getSentTexts()).toEqual(['ab']);
});

test('operations on one target stay separate when mergePayloads returns null', async () => {
  const outbox = await openTestOutbox({ mergePayloads: () => null });
  await outbox.enqueueText('a', 'target');
  await outbox.enqueueText('b', 'target');

  await outbox.flushOnline();

  expect(outbox.getSentTexts()).toEqual(['a', 'b']);
});

test('full storage rejects a new operation and keeps the earlier ones', async () => {
  const outbox = await openTestOutbox();
  await outbox.enqueueText('first');
  outbox.deviceStorage.capacity = outbox.deviceStorage.calculateSize();

  await expect(outbox.enqueueText('second')).rejects.toMatchObject({ reason: 'storage_full' });

  expect(outbox.getOperations()).toMatchObject([{ targetId: 'first' }]);
});

test('a corrupt operation does not block the others', async () => {
  const firstRun = await openTestOutbox();
  await firstRun.enqueueText('first');
  await firstRun.enqueueText('second');
  await firstRun.deviceStorage.setItem('inkgrove/ana/data/outbox/1', '{"version":1,"val');

  const secondRun = await openTestOutbox({}, firstRun.deviceStorage);
  await secondRun.flushOnline();

  expect(secondRun.getSentTexts()).toEqual(['second']);
});

test('a corrupt operation is listed as unreadable, and stays on the device', async () => {
  const deviceStorage = new FakeDeviceStorage();
  await deviceStorage.setItem('inkgrove/ana/data/outbox/1', '{"version":1,"val');

  const outbox = await openTestOutbox({}, deviceStorage);

  expect(outbox.store.getState().unreadableOperations).toEqual([{ sequence: 1, kind: null }]);
  expect(await deviceStorage.getAllKeys()).toEqual(['inkgrove/ana/data/outbox/1']);
});

test('an operation whose payload fails its schema is listed as unreadable with its kind', async () => {
  const firstRun = await openTestOutbox();
  await firstRun.enqueueText('first');

  const secondRun = await openTestOutbox(
    { payloadSchema: z.object({ text: z.string().max(1) }) },
    firstRun.deviceStorage,
  );

  expect(secondRun.store.getState()).toEqual({
    operations: [],
    unreadableOperations: [{ sequence: 1, kind: 'message' }],
  });
});

test('a stored payload is sent with the default of a field that was added later', async () => {
  const firstRun = await openTestOutbox();
  await firstRun.enqueueText('first');
  const payloadSchema = z.object({ text: z.string(), isPinned: z.boolean().default(false) });

  const secondRun = await openTestOutbox({ payloadSchema }, firstRun.deviceStorage);
  await secondRun.flushOnline();

  expect(secondRun.send.mock.calls).toEqual([[{ text: 'first', isPinned: false }]]);
});

test.each([
  ['a server fault', SERVER_FAULT],
  ['an unreachable function', { code: 'functions/internal', message: 'internal [0]' }],
])('%s on one target does not delay an operation on another', async (_name, error) => {
  const outbox = await openTestOutbox();
  outbox.send.mockRejectedValueOnce(error);
  await outbox.enqueueText('first');
  await outbox.enqueueText('second');

  await outbox.flushOnline(0);

  expect(outbox.getSentTexts()).toEqual(['first', 'second']);
});

test('operations on one target keep their order through a server fault', async () => {
  const outbox = await openTestOutbox();
  outbox.send.mockRejectedValueOnce(SERVER_FAULT);
  await outbox.enqueueText('first', 'target');
  await outbox.enqueueText('second', 'target');

  await outbox.flushOnline();

  expect(outbox.getSentTexts()).toEqual(['first', 'first', 'second']);
});

test('a new operation does not shorten the backoff of another', async () => {
  const outbox = await openTestOutbox();
  outbox.send.mockRejectedValueOnce(SERVER_FAULT);
  await outbox.enqueueText('first');
  await outbox.flushOnline(0);

  await outbox.enqueueText('second');
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.getSentTexts()).toEqual(['first', 'second']);
});

test('a failed operation is announced once, and is sent by a retry after a restart', async () => {
  const onFailed = jest.fn();
  const firstRun = await openTestOutbox({ onFailed });
  firstRun.send.mockRejectedValue(PERMISSION_ERROR);
  await firstRun.enqueueText('first');
  await firstRun.flushOnline();
  const secondRun = await openTestOutbox({ onFailed }, firstRun.deviceStorage);

  await secondRun.queue.retryOperation('first');
  await secondRun.flushOnline();

  expect(onFailed.mock.calls).toEqual([[{ text: 'first' }, 'permission_denied']]);
  expect(secondRun.getSentTexts()).toEqual(['first']);
});

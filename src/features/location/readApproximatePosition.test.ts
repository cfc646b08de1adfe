import { readApproximatePosition } from './readApproximatePosition';

afterEach(() => jest.useRealTimers());

test('readApproximatePosition rounds to 2 decimals', async () => {
  const getPosition = () => Promise.resolve({ lat: 41.01234, lng: 28.97891 });

  expect(await readApproximatePosition({ getPosition })).toEqual({ lat: 41.01, lng: 28.98 });
});

test('readApproximatePosition rejects after 15 seconds without a position', async () => {
  jest.useFakeTimers();

  const positionPromise = readApproximatePosition({
    getPosition: () => new Promise(() => undefined),
  });
  jest.advanceTimersByTime(15_000);

  await expect(positionPromise).rejects.toThrow('no response in 15000 ms');
});

import { forEachInSlices } from './forEachInSlices';

afterEach(() => jest.restoreAllMocks());

test('forEachInSlices lets a timer run once a slice has used its time', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  const calls: string[] = [];
  setTimeout(() => calls.push('timer'), 0);

  await forEachInSlices(['first', 'second', 'third'], (item, index) => {
    calls.push(item);
    clock.mockReturnValue(index * 100);
  });

  expect(calls).toEqual(['first', 'second', 'timer', 'third']);
});

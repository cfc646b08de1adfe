import { getAvatarInitials } from './getAvatarInitials';

test.each([
  ['Reader-4821', '21'],
  ['Reader-100307', '07'],
  ['elif.reads', 'E'],
  ['_marcus', 'M'],
  ['___', '?'],
])('getAvatarInitials(%s) returns %s', (handle, expectedInitials) => {
  expect(getAvatarInitials(handle)).toBe(expectedInitials);
});

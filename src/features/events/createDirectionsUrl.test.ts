import { TEST_PLACE } from '../../../tests/support/factories';
import { createDirectionsUrl } from './createDirectionsUrl';

test.each([
  ['android', 'geo:41.0107,28.9662?q=41.0107,28.9662(Tea%20%26%20Books%20upstairs)'],
  ['ios', 'https://maps.apple.com/?daddr=41.0107,28.9662&q=Tea%20%26%20Books%20upstairs'],
])('createDirectionsUrl encodes the venue name on %s', (platform, expectedUrl) => {
  expect(createDirectionsUrl({ ...TEST_PLACE, name: 'Tea & Books (upstairs)' }, platform)).toBe(
    expectedUrl,
  );
});

test.each([
  ['android', 'geo:52.374,-2.713?q=Town%20Library%2C%20Ludlow'],
  ['ios', 'https://maps.apple.com/?q=Town%20Library%2C%20Ludlow&sll=52.374,-2.713'],
])('an approximate pin gives a search for the name and town on %s', (platform, expectedUrl) => {
  const place = { name: 'Town Library', area: 'Ludlow', lat: 52.374, lng: -2.713 };

  expect(createDirectionsUrl({ ...TEST_PLACE, ...place, isApproximate: true }, platform)).toBe(
    expectedUrl,
  );
});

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

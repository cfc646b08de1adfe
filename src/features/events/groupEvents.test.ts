import { buildEvent } from '../../../tests/support/factories';
import { groupEvents } from './groupEvents';

test('groupEvents titles the first event of each section', () => {
  const events = [2, 10, 16, 17, 18].map((day) =>
    buildEvent({ startsAt: new Date(2027, 0, day, 11).getTime() }),
  );

  const items = groupEvents(events, new Date(2027, 0, 10, 12).getTime());

  expect(items.map(({ sectionTitle }) => sectionTitle)).toEqual([
    'January 2027',
    'Happening now',
    'This week',
    null,
    'Later',
  ]);
});

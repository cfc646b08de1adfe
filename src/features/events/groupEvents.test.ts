import { buildEvent } from '../../../tests/support/factories';
import { groupEvents } from './groupEvents';

test('groupEvents titles the first event of each section', () => {
  const events = ['02T11:00', '10T11:00', '10T23:00', '11T11:00', '16T11:00', '17T11:00'].map(
    (time) => buildEvent({ startsAt: new Date(`2027-01-${time}`).getTime() }),
  );

  const items = groupEvents(events, new Date(2027, 0, 10, 12).getTime());

  expect(items.map(({ sectionTitle }) => sectionTitle)).toEqual([
    'January 2027',
    'Happening now',
    'Today',
    'This week',
    null,
    'Later',
  ]);
});

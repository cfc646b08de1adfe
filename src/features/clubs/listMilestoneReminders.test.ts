import { proposeMilestones } from '@inkgrove/domain';

import { buildBook } from '../../../tests/support/factories';
import { listMilestoneReminders } from './listMilestoneReminders';

const CLUB = {
  id: 'lanterns',
  name: 'Lanterns',
  currentBook: buildBook({ title: 'Piranesi' }),
  milestones: proposeMilestones('2027-01-03', '2027-01-31'),
};

test("a reminder comes the evening before, in the pages of the reader's edition", () => {
  const [reminder] = listMilestoneReminders(CLUB, { percent: 0, totalPages: 200 }, 0);

  expect(reminder).toMatchObject({
    title: 'Tomorrow: Part 1',
    body: 'Lanterns reads Piranesi to page 49.',
    firesAt: new Date(2027, 0, 9, 18).getTime(),
    path: '/club/lanterns',
  });
});

test.each([
  ['reached', 50, new Date(2027, 0, 3)],
  ['past', 0, new Date(2027, 0, 16, 19)],
])('a milestone that is %s has no reminder', (_, percent, now) => {
  const reminders = listMilestoneReminders(CLUB, { percent, totalPages: null }, now.getTime());

  expect(reminders.map(({ title }) => title)).toEqual(['Tomorrow: Part 3', 'Tomorrow: Part 4']);
});

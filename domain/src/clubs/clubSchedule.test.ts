import { calculateProgressPercent } from '../reading-list/progress';
import {
  convertPercentToPage,
  getSchedulePace,
  proposeMilestones,
  scheduleInputSchema,
} from './clubSchedule';

const MILESTONES = proposeMilestones('2027-01-03', '2027-01-31');

test('four weeks give four even weekly milestones that end on the end date', () => {
  expect(MILESTONES.map(({ percent, dueDate }) => [percent, dueDate])).toEqual([
    [25, '2027-01-10'],
    [50, '2027-01-17'],
    [75, '2027-01-24'],
    [100, '2027-01-31'],
  ]);
});

test.each([
  ['2027-01-03', 1],
  ['2027-01-14', 2],
  ['2030-01-03', 52],
])(
  'an end on %s gives a valid schedule of %d milestones, none in the past',
  (endDate, expectedCount) => {
    const milestones = scheduleInputSchema.parse(proposeMilestones('2027-01-03', endDate));

    expect(milestones).toHaveLength(expectedCount);
    expect(milestones.filter(({ dueDate }) => dueDate < '2027-01-03')).toEqual([]);
  },
);

test.each([
  [24, '2027-01-10', 'on_time'],
  [24, '2027-01-11', 'behind'],
  [46, '2027-01-12', 'on_time'],
  [50, '2027-01-12', 'ahead'],
  [99, '2027-02-01', 'behind'],
  [100, '2027-01-04', 'finished'],
])('at %d%% on %s a reader is %s', (percent, today, expectedStatus) => {
  expect(getSchedulePace(MILESTONES, percent, today).status).toBe(expectedStatus);
});

test.each([90, 272, 1001])(
  "a milestone's page in %d pages is the first to reach it",
  (totalPages) => {
    const page = convertPercentToPage(33, totalPages);

    expect(calculateProgressPercent(page, totalPages)).toBeGreaterThanOrEqual(33);
    expect(calculateProgressPercent(page - 1, totalPages)).toBeLessThan(33);
  },
);

test.each([
  [{ percent: 50 }, 'Part 1 and Part 2 both end at 50%'],
  [
    { dueDate: '2027-01-18' },
    'Part 2 comes later in the book than Part 1, so it can’t be due earlier',
  ],
  [{ percent: 12.5 }, 'Enter a whole number from 1 to 100'],
  [{ name: '\u200b' }, 'Name required'],
])('a first milestone with %j is rejected', (changes, expectedMessage) => {
  const [first, ...others] = MILESTONES;

  const result = scheduleInputSchema.safeParse([{ ...first, ...changes }, ...others]);

  expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});

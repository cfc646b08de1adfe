import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';

import { cleanLine, cleanText } from '../moderation/cleanText';
import { containsSlur } from '../moderation/slurs';
import { formatLocalDate, parseLocalDate } from '../reading-list/localDates';
import { MAX_MILESTONES, type Milestone, milestoneSchema } from './clubReading';

export const MAX_MILESTONE_NAME_LENGTH = 40;
export const MAX_MILESTONE_QUESTION_LENGTH = 300;

const DAYS_PER_WEEK = 7;
const PERCENT_MESSAGE = 'Enter a whole number from 1 to 100';

function createTextSchema(clean: (text: string) => string, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .transform(clean)
    .refine((text) => !containsSlur(text), 'Remove the offensive word');
}

/** What the owner submits for one milestone. The form and the callable both validate with it. */
export const milestoneInputSchema = milestoneSchema.extend({
  name: createTextSchema(cleanLine, MAX_MILESTONE_NAME_LENGTH).refine(Boolean, 'Name required'),
  percent: z
    .number({ message: PERCENT_MESSAGE })
    .int(PERCENT_MESSAGE)
    .min(1, PERCENT_MESSAGE)
    .max(100, PERCENT_MESSAGE),
  question: createTextSchema(cleanText, MAX_MILESTONE_QUESTION_LENGTH),
});

/** Returns why `milestones`, sorted by position, are not a valid schedule, or null. */
function findScheduleError(milestones: Milestone[]): string | null {
  if (new Set(milestones.map(({ id }) => id)).size < milestones.length) {
    return 'Each milestone needs its own id';
  }
  for (const [index, milestone] of milestones.entries()) {
    const previous = milestones[index - 1];
    if (previous?.percent === milestone.percent) {
      return `${previous.name} and ${milestone.name} both end at ${milestone.percent}%`;
    }
    if (previous && previous.dueDate > milestone.dueDate) {
      return `${milestone.name} comes later in the book than ${previous.name}, so it can’t be due earlier`;
    }
  }
  return null;
}

/** Sorts the milestones by position. */
export const scheduleInputSchema = z
  .array(milestoneInputSchema)
  .max(MAX_MILESTONES, `A schedule can have at most ${MAX_MILESTONES} milestones`)
  .transform((milestones) =>
    [...milestones].sort((first, second) => first.percent - second.percent),
  )
  .superRefine((milestones, context) => {
    const message = findScheduleError(milestones);
    if (message !== null) context.addIssue({ code: 'custom', message });
  });

/** Proposes even milestones a week apart that end on `endDate`. Past a year, the gaps widen. */
export function proposeMilestones(today: string, endDate: string): Milestone[] {
  const end = parseLocalDate(endDate);
  const dayCount = differenceInCalendarDays(end, parseLocalDate(today));
  const weekCount = Math.max(1, Math.round(dayCount / DAYS_PER_WEEK));
  const count = Math.min(MAX_MILESTONES, weekCount);
  const gapDays = weekCount > count ? Math.floor(dayCount / count) : DAYS_PER_WEEK;
  return Array.from({ length: count }, (_, index) => ({
    id: `part-${index + 1}`,
    name: `Part ${index + 1}`,
    percent: Math.round(((index + 1) * 100) / count),
    dueDate: formatLocalDate(addDays(end, (index + 1 - count) * gapDays)),
    question: '',
  }));
}

/** Returns the first page of an edition at which the reader's progress rounds to `percent`. */
export function convertPercentToPage(percent: number, totalPages: number): number {
  return percent === 100
    ? totalPages
    : Math.max(1, Math.ceil(((percent - 0.5) * totalPages) / 100));
}

export interface SchedulePace {
  status: 'finished' | 'ahead' | 'on_time' | 'behind';
  /** The first milestone that is not yet past; null after the schedule's end. */
  nextMilestone: Milestone | null;
}

/** A reader is behind only once the whole day of a milestone has passed without reaching it. */
export function getSchedulePace(
  milestones: readonly Milestone[],
  percent: number,
  today: string,
): SchedulePace {
  const nextMilestone = milestones.find(({ dueDate }) => dueDate >= today) ?? null;
  if (percent === 100) return { status: 'finished', nextMilestone };
  if (milestones.some((milestone) => milestone.dueDate < today && milestone.percent > percent)) {
    return { status: 'behind', nextMilestone };
  }
  const isAhead = nextMilestone !== null && percent >= nextMilestone.percent;
  return { status: isAhead ? 'ahead' : 'on_time', nextMilestone };
}

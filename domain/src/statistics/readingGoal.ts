import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getDaysInYear } from 'date-fns/getDaysInYear';
import { z } from 'zod';

const MAX_READING_GOAL = 9999;

const GOAL_ERROR = `Enter a number from 1 to ${MAX_READING_GOAL.toLocaleString('en-US')}`;

export const readingGoalFormSchema = z.object({
  bookCount: z
    .string()
    .trim()
    .regex(/^\d*$/, GOAL_ERROR)
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(z.number().min(1, GOAL_ERROR).max(MAX_READING_GOAL, GOAL_ERROR).nullable()),
});

/** A null `bookCount` removes the goal of `year`. */
export function replaceReadingGoal(
  goals: Record<string, number>,
  year: number,
  bookCount: number | null,
): Record<string, number> {
  const otherGoals = Object.fromEntries(
    Object.entries(goals).filter(([key]) => key !== String(year)),
  );
  return bookCount === null ? otherGoals : { ...otherGoals, [year]: bookCount };
}

/** Returns the books ahead of (positive) or behind (negative) an even pace through the year of `now`. */
export function calculateGoalPace(goal: number, finishedCount: number, now: number): number {
  return finishedCount - Math.floor((goal * getDayOfYear(now)) / getDaysInYear(now));
}

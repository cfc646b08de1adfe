import { calculateGoalPace } from '@inkgrove/domain';

import { formatCount } from '@/lib/formatNumbers';

export function describeGoalProgress(
  goal: number,
  finishedCount: number,
  year: number,
  now: number,
): string {
  if (finishedCount >= goal) {
    return 'Goal reached';
  }
  if (year < new Date(now).getFullYear()) {
    return `${formatCount(goal - finishedCount, 'book')} short of the goal`;
  }
  const pace = calculateGoalPace(goal, finishedCount, now);
  if (pace === 0) {
    return 'Right on pace';
  }
  return `${formatCount(Math.abs(pace), 'book')} ${pace > 0 ? 'ahead of' : 'behind'} pace`;
}

import {
  convertPercentToPage,
  formatLocalDate,
  getSchedulePace,
  type ListEntry,
  type Milestone,
  parseLocalDate,
  type SchedulePace,
} from '@inkgrove/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatDate } from '@/lib/formatDates';
import { formatNumber } from '@/lib/formatNumbers';

const DAYS_PER_WEEK = 7;
const PACE_LABELS: Record<SchedulePace['status'], string> = {
  finished: 'you’ve finished',
  ahead: 'you’re ahead',
  on_time: 'you’re on time',
  behind: 'you’re behind',
};

/** "today", "tomorrow", "Sunday" within a week, and otherwise "24 January". */
export function formatDueDay(time: number | Date, now: number): string {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 0 && dayCount < DAYS_PER_WEEK ? format(time, 'EEEE') : formatDate(time, now);
}

/** "page 136" in the reader's own edition, or "50%" when its length is unknown. */
export function formatPosition(percent: number, totalPages: number | null): string {
  return totalPages === null
    ? `${percent}%`
    : `page ${formatNumber(convertPercentToPage(percent, totalPages))}`;
}

/** "Part 3 by Sunday · you’re on time". Null without a schedule. */
export function describePace(milestones: Milestone[], percent: number, now: number): string | null {
  if (milestones.length === 0) return null;
  const { status, nextMilestone } = getSchedulePace(milestones, percent, formatLocalDate(now));
  const deadline = nextMilestone
    ? `${nextMilestone.name} by ${formatDueDay(parseLocalDate(nextMilestone.dueDate), now)}`
    : 'The schedule has ended';
  return `${deadline} · ${PACE_LABELS[status]}`;
}

export function describeOwnProgress(entry: ListEntry | null): string {
  if (entry === null) return 'Not on your list yet';
  if (entry.status === 'read') return 'You’ve finished it';
  if (entry.percent === 0) return 'You haven’t started';
  const { currentPage, totalPages } = entry;
  return currentPage !== null && totalPages !== null
    ? `Page ${formatNumber(currentPage)} of ${formatNumber(totalPages)}`
    : `You’re at ${entry.percent}%`;
}

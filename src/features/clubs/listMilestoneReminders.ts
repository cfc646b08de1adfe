import { type Club, type ListEntry, parseLocalDate } from '@inkgrove/domain';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { getDetailPath } from '@/lib/detailPaths';
import type { Reminder } from '@/services/reminders/ReminderService';

import { formatPosition } from './describeSchedule';

const REMINDER_HOUR = 18;

/** Lists a reminder on the evening before each milestone that the reader has not reached. */
export function listMilestoneReminders(
  { id, name, currentBook, milestones }: Pick<Club, 'id' | 'name' | 'currentBook' | 'milestones'>,
  entry: Pick<ListEntry, 'percent' | 'totalPages'> | null,
  now: number,
): Reminder[] {
  if (currentBook === null) return [];
  return milestones
    .filter(({ percent }) => percent > (entry?.percent ?? 0))
    .map((milestone) => ({
      id: `${id}-${milestone.id}`,
      title: `Tomorrow: ${milestone.name}`,
      body: `${name} reads ${currentBook.title} to ${formatPosition(milestone.percent, entry?.totalPages ?? null)}.`,
      firesAt: setHours(subDays(parseLocalDate(milestone.dueDate), 1), REMINDER_HOUR).getTime(),
      path: getDetailPath('club', id),
    }))
    .filter(({ firesAt }) => firesAt > now);
}

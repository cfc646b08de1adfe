import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';
import type { Reminder } from '@/services/reminders/ReminderService';

import { listMilestoneReminders } from '../listMilestoneReminders';
import { useOwnClubs } from './useClub';

/** The reminders of all the user's clubs. */
export function useMilestoneReminders(): Reminder[] {
  const { clock } = useSession();
  const ownClubs = useOwnClubs();
  // Selects only the clubs' books, so that another list edit does not reschedule every reminder.
  const entries = useReadingList(
    useShallow(({ entriesByBookId }) =>
      ownClubs.map((club) => {
        const entry = club.currentBook && entriesByBookId.get(club.currentBook.id);
        return entry?.deletedAt === null ? entry : null;
      }),
    ),
  );
  return useMemo(
    () =>
      ownClubs.flatMap((club, index) =>
        listMilestoneReminders(club, entries[index] ?? null, clock.getTime()),
      ),
    [ownClubs, entries, clock],
  );
}

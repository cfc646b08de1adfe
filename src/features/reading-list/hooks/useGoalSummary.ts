import { countFinishedBooks } from '@inkgrove/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { formatCount, formatNumber } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

import { useListEntries } from './useListEntries';
import { useReadingList } from './useReadingList';

/** Returns a line such as "3 of 24 books this year". */
export function useGoalSummary(): string {
  const isCompact = useIsCompactLayout();
  const year = new Date(useNow()).getFullYear();
  const goal = useStore(useSession().userStore, (user) => user.readingGoals[year]);
  const entries = useListEntries();
  const preview = useReadingList((state) => state.preview);
  const finishedCount = useMemo(
    () => preview?.finishedThisYearCount ?? countFinishedBooks(entries, year),
    [entries, preview, year],
  );

  if (goal !== undefined) {
    const progressText = `${formatNumber(finishedCount)} of ${formatCount(goal, 'book')}`;
    return isCompact ? progressText : `${progressText} this year`;
  }
  if (finishedCount === 0) {
    return isCompact ? 'Set a goal' : 'Set a yearly goal';
  }
  return `${isCompact ? formatNumber(finishedCount) : formatCount(finishedCount, 'book')} this year`;
}

import { type BookMarks, countTags, type MarksEdit, NO_BOOK_MARKS } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { type BookMarksState, getBookMarksStore } from '../stores/bookMarksStore';
import { reportOutcome } from './useListActions';
import { useListEntries } from './useListEntries';

export function useBookMarks<Value>(selector: (state: BookMarksState) => Value): Value {
  return useStore(getBookMarksStore(useSession()), selector);
}

export function useMarksOfBook(bookId: string): BookMarks {
  return useBookMarks(({ marksByBookId }) => marksByBookId.get(bookId) ?? NO_BOOK_MARKS);
}

/** Counts only listed books: a removed or merged one keeps its tags. */
export function useListedTagCounts(): Map<string, number> {
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  return countTags(useListEntries().flatMap(({ bookId }) => marksByBookId.get(bookId) ?? []));
}

/** The function resolves to true once the edits are stored. On failure it shows the reason. */
export function useEditMarks(): (edits: MarksEdit[]) => Promise<boolean> {
  const editMarks = useBookMarks((state) => state.editMarks);
  return (edits) => reportOutcome(editMarks(edits));
}

import { type BookMarks, type MarksEdit, NO_BOOK_MARKS } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { type BookMarksState, getBookMarksStore } from '../stores/bookMarksStore';
import { reportOutcome } from './useListActions';

export function useBookMarks<Value>(selector: (state: BookMarksState) => Value): Value {
  return useStore(getBookMarksStore(useSession()), selector);
}

export function useMarksOfBook(bookId: string): BookMarks {
  return useBookMarks(({ marksByBookId }) => marksByBookId.get(bookId) ?? NO_BOOK_MARKS);
}

/** The function resolves to true once the edits are stored. On failure it shows the reason. */
export function useEditMarks(): (edits: MarksEdit[]) => Promise<boolean> {
  const editMarks = useBookMarks((state) => state.editMarks);
  return (edits) => reportOutcome(editMarks(edits));
}

import {
  type AnnotationPlan,
  type Catalog,
  formatLocalDate,
  type ImportPlan,
  type LibraryExport,
  type LibraryParseOptions,
  parseLibraryExportInSlices,
  planAnnotations,
  planLibraryImport,
} from '@inkgrove/domain';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getJournalStore } from '@/features/journal/stores/journalStore';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import { useSession } from '@/lib/session/useSession';

import type { LibraryFile } from '../pickLibraryFile';

export type ImportPreview = LibraryExport & ImportPlan & AnnotationPlan;

interface PreviewOptions extends LibraryParseOptions {
  confirmedLineNumbers: ReadonlySet<number>;
}

/** Waits for `catalog` and for the whole list, since both decide what each row becomes. */
export function useImportPreview(
  file: LibraryFile,
  { confirmedLineNumbers, ...options }: PreviewOptions,
  catalog: Catalog | null,
): UseQueryResult<ImportPreview> {
  const session = useSession();
  const { uid, clock } = session;
  const areMarksComplete = useStore(getBookMarksStore(session), (state) => state.isComplete);
  const isJournalComplete = useStore(getJournalStore(session), (state) => state.isComplete);
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const isListComplete = useReadingList((state) => state.isComplete);

  async function createPreview(loadedCatalog: Catalog): Promise<ImportPreview> {
    const now = clock.getTime();
    const today = formatLocalDate(now);
    const libraryExport = await parseLibraryExportInSlices(file.text, { ...options, today });
    const plan = await planLibraryImport(libraryExport.entries, {
      userId: uid,
      now,
      catalog: loadedCatalog,
      entriesByBookId,
      confirmedLineNumbers,
    });
    const { journalContents, entries } = libraryExport;
    const hasJournal = journalContents.length > 0 || entries.some(({ notes }) => notes.length > 0);
    const annotationPlan = await planAnnotations(plan.bookRows, journalContents, {
      now,
      marksByBookId: getBookMarksStore(session).getState().marksByBookId,
      journalEntries:
        hasJournal && isJournalComplete
          ? await getJournalStore(session).getState().readAllEntries()
          : [],
    });
    return { ...libraryExport, ...plan, ...annotationPlan };
  }

  return useQuery({
    queryKey: [
      'importPreview',
      file.id,
      options.dateOrder,
      [...(options.shelvesByName ?? [])],
      [...confirmedLineNumbers],
      entriesByBookId.size,
      areMarksComplete,
      isJournalComplete,
    ],
    queryFn: catalog !== null && isListComplete ? () => createPreview(catalog) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

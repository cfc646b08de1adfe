import {
  type Catalog,
  formatLocalDate,
  type ImportPlan,
  type LibraryExport,
  type LibraryParseOptions,
  parseLibraryExportInSlices,
  planLibraryImport,
} from '@inkgrove/domain';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

import type { LibraryFile } from '../pickLibraryFile';

type ImportPreview = LibraryExport & ImportPlan;

interface PreviewOptions extends LibraryParseOptions {
  confirmedLineNumbers: ReadonlySet<number>;
}

/** Waits for `catalog` and for the whole list, since both decide what each row becomes. */
export function useImportPreview(
  file: LibraryFile,
  { confirmedLineNumbers, ...options }: PreviewOptions,
  catalog: Catalog | null,
): UseQueryResult<ImportPreview> {
  const { uid, clock } = useSession();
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
    return { ...libraryExport, ...plan };
  }

  return useQuery({
    queryKey: [
      'importPreview',
      file.id,
      options.dateOrder,
      [...(options.shelvesByName ?? [])],
      [...confirmedLineNumbers],
      entriesByBookId.size,
    ],
    queryFn: catalog !== null && isListComplete ? () => createPreview(catalog) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

import {
  type Catalog,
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

/** Waits for `catalog` and for the whole list, since both decide what each row becomes. */
export function useImportPreview(
  file: LibraryFile,
  options: LibraryParseOptions,
  catalog: Catalog | null,
): UseQueryResult<ImportPreview> {
  const { uid, clock } = useSession();
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const isListComplete = useReadingList((state) => state.isComplete);

  async function createPreview(loadedCatalog: Catalog): Promise<ImportPreview> {
    const libraryExport = await parseLibraryExportInSlices(file.text, options);
    const context = { userId: uid, now: clock.getTime(), catalog: loadedCatalog, entriesByBookId };
    return { ...libraryExport, ...(await planLibraryImport(libraryExport.entries, context)) };
  }

  return useQuery({
    queryKey: [
      'importPreview',
      file.id,
      options.dateOrder,
      [...(options.shelvesByName ?? [])],
      entriesByBookId.size,
    ],
    queryFn: catalog !== null && isListComplete ? () => createPreview(catalog) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

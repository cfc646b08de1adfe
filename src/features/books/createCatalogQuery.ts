import { type Catalog, loadCatalog } from '@inkgrove/domain';
import type { FetchQueryOptions } from '@tanstack/react-query';

import type { FileService } from '@/services/files/FileService';

import catalogAsset from '../../../assets/generated/catalog.inkdata';

/** Reads the bundled catalog once per session. */
export function createCatalogQuery(files: FileService): FetchQueryOptions<Catalog> {
  return {
    queryKey: ['catalog'],
    queryFn: async () => loadCatalog(await files.readAssetBytes(catalogAsset)),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  };
}

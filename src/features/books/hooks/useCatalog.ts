import { type Catalog, createCatalog, parseCatalog } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

import catalogAsset from '../../../../assets/generated/catalog.inkdata';

export const CATALOG_ERROR_MESSAGE = 'Catalog unreachable; add the book yourself.';

export interface LoadState {
  status: 'loading' | 'error' | 'ready';
  retry: () => void;
}

export const LOAD_STATUSES = { pending: 'loading', error: 'error', success: 'ready' } as const;

/** Loads and indexes the bundled catalog on the first render with `isEnabled`. */
export function useCatalog(isEnabled = true): LoadState & { catalog: Catalog | null } {
  const { files } = useServices();
  const { data, status, refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: async () => createCatalog(parseCatalog(await files.readAssetText(catalogAsset))),
    enabled: isEnabled,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  return { catalog: data ?? null, status: LOAD_STATUSES[status], retry: () => void refetch() };
}

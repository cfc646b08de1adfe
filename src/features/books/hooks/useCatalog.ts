import type { Catalog } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

import { createCatalogQuery } from '../createCatalogQuery';

export const CATALOG_ERROR_MESSAGE = 'Catalog unreachable; add the book yourself.';

export interface LoadState {
  status: 'loading' | 'error' | 'ready';
  retry: () => void;
}

export const LOAD_STATUSES = { pending: 'loading', error: 'error', success: 'ready' } as const;

/** Loads the catalog on the first render with `isEnabled`. */
export function useCatalog(isEnabled = true): LoadState & { catalog: Catalog | null } {
  const { files } = useServices();
  const { data, status, refetch } = useQuery({ ...createCatalogQuery(files), enabled: isEnabled });
  return { catalog: data ?? null, status: LOAD_STATUSES[status], retry: () => void refetch() };
}

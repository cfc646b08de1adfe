import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Runs `prepareTiles` once for all maps; after a failure, again when the next map mounts. */
export function usePreparedTiles<Tiles>(
  prepareTiles: () => Promise<Tiles>,
  onError: (error: unknown) => void,
): Tiles | undefined {
  const { data, error, isFetching } = useQuery({
    queryKey: ['mapTiles'],
    queryFn: prepareTiles,
    staleTime: 'static',
    gcTime: Infinity,
  });

  useEffect(() => {
    if (error && !isFetching) onError(error);
  }, [error, isFetching, onError]);

  return data;
}

import type { GeoData } from '@inkgrove/domain';
import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';

import { useGeoData } from '../hooks/useGeoData';

interface GeoDataScreenProps {
  /** Shown above the loading and error states. */
  header: ReactNode;
  children: (geoData: GeoData) => ReactElement;
}

/** Renders `children` once the bundled towns and venues are open. */
export function GeoDataScreen({ header, children }: GeoDataScreenProps): ReactElement {
  const { data: geoData, isError, refetch } = useGeoData();
  if (geoData) return children(geoData);

  return (
    <Screen header={header} className="px-5">
      {isError ? (
        <ErrorState message="We couldn’t open the list of places." onRetry={() => void refetch()} />
      ) : (
        <RowSkeletons leading="icon" />
      )}
    </Screen>
  );
}

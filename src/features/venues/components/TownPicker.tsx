import {
  type Coordinates,
  type GeoData,
  listTownsAround,
  searchTowns,
  type Town,
} from '@inkgrove/domain';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { PRIME_MERIDIAN, useHomeArea, useSearchOrigin } from '../hooks/useHomeArea';
import { GeoDataScreen } from './GeoDataScreen';
import { PlaceList } from './PlaceList';

interface TownSearchProps {
  /** Says why a town is needed. */
  message: string;
  /** Its towns are offered before anything is typed. */
  position?: Coordinates | null;
  /** Shown under the message until something is typed. */
  footer?: ReactNode;
  onSelect: (town: Town) => void;
}

interface TownPickerProps extends TownSearchProps {
  title: string;
  onClose: () => void;
}

const MAX_SUGGESTION_COUNT = 6;

function TownSearch({
  geoData,
  message,
  position,
  footer,
  onSelect,
}: TownSearchProps & { geoData: GeoData }): ReactElement {
  const [query, setQuery] = useState('');
  const homeArea = useHomeArea(geoData);
  const origin = useSearchOrigin(geoData, position ?? homeArea ?? PRIME_MERIDIAN);
  const isSearching = query.trim() !== '';
  const hasPosition = Boolean(position);
  const towns = useMemo(() => {
    if (isSearching) return searchTowns(geoData.towns, query, origin);
    return hasPosition ? listTownsAround(geoData.towns, origin).slice(0, MAX_SUGGESTION_COUNT) : [];
  }, [geoData, isSearching, query, origin, hasPosition]);

  return (
    <>
      <SearchField
        placeholder="Search towns"
        value={query}
        onChangeText={setQuery}
        autoFocus={!hasPosition}
        className="mx-5 mb-2"
      />
      <PlaceList
        places={towns}
        onSelect={onSelect}
        ListHeaderComponent={
          !isSearching && towns.length > 0 ? (
            <Text variant="caption" color="muted" className="py-1">
              {message}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              title="No town found"
              message="Check the spelling, or try the nearest larger town."
            />
          ) : (
            <EmptyState icon={MapIcon} title="Any town or village" message={message} />
          )
        }
        ListFooterComponent={isSearching ? null : <>{footer}</>}
      />
    </>
  );
}

/** A full-screen modal that is open while it is mounted. */
export function TownPicker({ title, onClose, ...searchProps }: TownPickerProps): ReactElement {
  const header = <StackHeader title={title} onBack={onClose} />;
  return (
    <FullScreenModal isOpen label={title} onClose={onClose}>
      <GeoDataScreen header={header}>
        {(geoData) => (
          <Screen header={header} edges={['top']}>
            <TownSearch geoData={geoData} {...searchProps} />
          </Screen>
        )}
      </GeoDataScreen>
    </FullScreenModal>
  );
}

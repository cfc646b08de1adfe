import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { mergeClassNames } from '@/components/mergeClassNames';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import { isOwnEventFilter, type OwnEventFilter } from '../eventFilters';
import type { FilteredEvents } from '../hooks/useFilteredEvents';

const OWN_FILTER_OPTIONS: SegmentOption<OwnEventFilter>[] = [
  { value: 'going', label: 'Going' },
  { value: 'hosting', label: 'Hosting' },
  { value: 'past', label: 'Past' },
];

interface EventFilterBarProps {
  events: Pick<FilteredEvents, 'filter' | 'setFilter' | 'position' | 'town'>;
  onChooseTown: () => void;
  /** A button after the chips. */
  trailing?: ReactNode;
}

export function EventFilterBar({
  events: { filter, setFilter, position, town },
  onChooseTown,
  trailing,
}: EventFilterBarProps): ReactElement {
  const isOwnFilter = isOwnEventFilter(filter);
  const isCompact = useIsCompactLayout();
  const isDense = isCompact && Boolean(trailing);
  const chipClassName = isDense ? 'px-2.5' : undefined;

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Filter meetups"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName={mergeClassNames(
            'items-center py-1',
            isDense ? 'gap-1 pl-3.5 pr-1' : 'gap-2 pl-5 pr-2',
          )}
        >
          <Chip
            label="All"
            className={chipClassName}
            isSelected={filter === 'all'}
            onPress={() => setFilter('all')}
          />
          {position !== null && (
            <Chip
              label="Nearby"
              className={chipClassName}
              icon={trailing || isCompact ? undefined : Navigation}
              isSelected={filter === 'nearby'}
              onPress={() => setFilter('nearby')}
            />
          )}
          {town && (
            <Chip
              label={town.name}
              className={mergeClassNames('max-w-40', chipClassName)}
              icon={trailing || isCompact ? undefined : MapPin}
              isSelected={filter === 'town'}
              onPress={filter === 'town' ? onChooseTown : () => setFilter('town')}
            />
          )}
          <Chip
            label="Online"
            className={chipClassName}
            isSelected={filter === 'online'}
            onPress={() => setFilter('online')}
          />
          <Chip
            label="Mine"
            className={chipClassName}
            isSelected={isOwnFilter}
            onPress={() => setFilter(isOwnFilter ? filter : 'going')}
          />
          {!town && (
            <Chip
              label="Town"
              aria-label="Choose a town"
              icon={MapPin}
              className={chipClassName}
              onPress={onChooseTown}
            />
          )}
        </ScrollView>
        {trailing && <View className={isDense ? 'pl-1 pr-3.5' : 'pl-2 pr-5'}>{trailing}</View>}
      </View>
      {isOwnFilter && (
        <SegmentedControl
          label="My meetups"
          options={OWN_FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
          className="mx-5"
        />
      )}
    </View>
  );
}

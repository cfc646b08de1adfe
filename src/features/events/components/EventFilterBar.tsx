import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';

import { type EventFilter, isOwnEventFilter, type OwnEventFilter } from '../eventFilters';

const OWN_FILTER_OPTIONS: SegmentOption<OwnEventFilter>[] = [
  { value: 'going', label: 'Going' },
  { value: 'hosting', label: 'Hosting' },
  { value: 'past', label: 'Past' },
];

interface EventFilterBarProps {
  filter: EventFilter;
  hasNearby: boolean;
  onChange: (filter: EventFilter) => void;
  /** A button after the chips. */
  trailing?: ReactNode;
}

export function EventFilterBar({
  filter,
  hasNearby,
  onChange,
  trailing,
}: EventFilterBarProps): ReactElement {
  const isOwnFilter = isOwnEventFilter(filter);

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Filter meetups"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="items-center gap-2 py-1 pl-5 pr-2"
        >
          <Chip label="All" isSelected={filter === 'all'} onPress={() => onChange('all')} />
          {hasNearby && (
            <Chip
              label="Nearby"
              icon={trailing ? undefined : Navigation}
              isSelected={filter === 'nearby'}
              onPress={() => onChange('nearby')}
            />
          )}
          <Chip
            label="Online"
            isSelected={filter === 'online'}
            onPress={() => onChange('online')}
          />
          <Chip
            label="Mine"
            isSelected={isOwnFilter}
            onPress={() => onChange(isOwnFilter ? filter : 'going')}
          />
        </ScrollView>
        {trailing}
      </View>
      {isOwnFilter && (
        <SegmentedControl
          label="My meetups"
          options={OWN_FILTER_OPTIONS}
          value={filter}
          onChange={onChange}
          className="mx-5"
        />
      )}
    </View>
  );
}

import { type Coordinates, getLocationKey, type Venue } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import type { MapMarker } from '@/services/map/MapProps';
import { colors } from '@/theme/colors';

import { LANDMARK_BOX, type TownLabel } from '../layOutMapLabels';
import type { PinCluster } from '../mapPin';
import { VENUE_TYPE_ICONS, VENUE_TYPE_LABELS } from '../venueTypes';

const Z_INDEXES = { town: 1, user: 2, landmark: 3, pin: 4, selectedPin: 5 };
const MIN_MAJOR_CITY_POPULATION = 1_000_000;

// Markers have fixed boxes, so their text does not follow the system font scale.

export function createPinMarker(
  cluster: PinCluster,
  isSelected: boolean,
  onPress?: () => void,
): MapMarker {
  const isApproximate = cluster.every((pin) => pin.isApproximate === true);
  const diameter = isSelected || isApproximate ? 64 : 44;
  return {
    key: `pin:${cluster[0].id}:${cluster.length}:${isSelected}:${isApproximate}`,
    position: cluster[0],
    size: { width: diameter, height: diameter },
    offsetY: 0,
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    label: cluster.map(({ label }) => label).join(', '),
    onPress,
    content: (
      <View
        className={mergeClassNames(
          'flex-1 items-center justify-center rounded-full',
          isSelected && 'bg-primary/20',
          isApproximate && 'border border-dashed border-primary',
        )}
      >
        <View
          className={mergeClassNames(
            'h-10 w-10 items-center justify-center rounded-full border-[3px]',
            isSelected ? 'border-text bg-primary' : 'border-primary bg-background',
          )}
        >
          {cluster.length > 1 ? (
            <Text
              allowFontScaling={false}
              variant="label"
              color={isSelected ? 'onPrimary' : 'primary'}
            >
              {cluster.length}
            </Text>
          ) : (
            <BookOpen size={18} color={isSelected ? colors.onPrimary : colors.primaryText} />
          )}
        </View>
      </View>
    ),
  };
}

export function createLandmarkMarker(venue: Venue, onSelect?: (venue: Venue) => void): MapMarker {
  const Icon = VENUE_TYPE_ICONS[venue.type];
  return {
    ...LANDMARK_BOX,
    key: `landmark:${getLocationKey(venue)}`,
    position: venue,
    zIndex: Z_INDEXES.landmark,
    label: `${VENUE_TYPE_LABELS[venue.type]}: ${venue.name}`,
    onPress: onSelect && (() => onSelect(venue)),
    content: (
      <View className="items-center gap-0.5">
        <View className="h-6 w-6 items-center justify-center rounded-full border border-border-strong bg-surface-raised">
          <Icon size={13} color={colors.textSecondary} />
        </View>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          color="secondary"
          className="text-center text-[11px] leading-[13px]"
        >
          {venue.name}
        </Text>
      </View>
    ),
  };
}

/** A phone's marker takes every tap on it, and does not report the touch point. */
export function createTownMarker(
  { town, size, offsetY }: TownLabel,
  onPress?: (position: Coordinates) => void,
): MapMarker {
  const isMajorCity = town.population >= MIN_MAJOR_CITY_POPULATION;
  return {
    key: `town:${getLocationKey(town)}:${offsetY}`,
    position: town,
    size,
    offsetY,
    zIndex: Z_INDEXES.town,
    label: town.name,
    onPress: onPress && (() => onPress(town)),
    content: (
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        weight="semibold"
        color={isMajorCity ? 'secondary' : 'muted'}
        className={mergeClassNames(
          isMajorCity ? 'text-[13px]' : 'text-[11px] tracking-[0.8px]',
          'text-center leading-[18px]',
        )}
      >
        {town.name}
      </Text>
    ),
  };
}

export function createUserMarker(position: Coordinates): MapMarker {
  return {
    key: 'user',
    position,
    size: { width: 56, height: 56 },
    offsetY: 0,
    zIndex: Z_INDEXES.user,
    label: 'Your approximate area',
    content: (
      <View className="flex-1 items-center justify-center rounded-full border border-info/30 bg-info/15">
        <View className="h-3 w-3 rounded-full bg-info" />
      </View>
    ),
  };
}

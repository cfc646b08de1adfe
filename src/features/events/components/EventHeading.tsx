import { describeRecurrence, type Event, GENRE_LABELS, getEventPhase } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import { EVENT_MODE_LABELS } from '../eventModeLabels';
import { EventArtwork } from './EventArtwork';
import { EventHostLink } from './EventHostLink';

const LONG_TITLE_LENGTH = 36;

interface EventHeadingProps {
  event: Event;
  now: number;
}

export function EventHeading({ event, now }: EventHeadingProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const { series } = event;
  const hostLink = <EventHostLink event={event} />;

  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-4">
        <EventArtwork event={event} width={isCompact ? 56 : 80} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label={EVENT_MODE_LABELS[event.mode]} />
            {event.clubId !== null && <Badge label="Club only" tone="neutral" icon={Lock} />}
            {series !== null && (
              <Badge
                label={describeRecurrence(series.recurrence, series.startsAt, series.timeZone)}
                tone="info"
              />
            )}
            {event.genre !== null && <Badge label={GENRE_LABELS[event.genre]} tone="neutral" />}
            {getEventPhase(event, now) === 'started' && (
              <Badge label="Happening now" tone="warning" />
            )}
          </View>
          <Text
            role="heading"
            variant={event.title.length > LONG_TITLE_LENGTH ? 'section' : 'heading'}
          >
            {event.title}
          </Text>
          {!isCompact && hostLink}
        </View>
      </View>
      {isCompact && hostLink}
    </View>
  );
}

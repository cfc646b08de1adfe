import type { Event } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { formatEventDate, formatEventTimeRange, toDisplayDate } from '@/lib/formatEventTimes';

import { formatAttendance, getEventBadge } from '../describeAttendance';
import type { EventRole } from '../eventRole';
import { openEvent } from '../navigation';
import { EventArtwork } from './EventArtwork';
import { EventDateTile } from './EventDateTile';

interface EventCardProps {
  event: Event;
  userRole: EventRole;
  now: number;
  /** The place line, such as "Fatih, Istanbul · 1 km". */
  location: string;
}

export function EventCard({ event, userRole, now, location }: EventCardProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const badge = getEventBadge(event, userRole, now);
  const weekday = format(toDisplayDate(event, event.startsAt), 'EEE');
  const timeRange = formatEventTimeRange(event);
  const attendance = formatAttendance(event, now);
  const labelParts = [
    event.title,
    formatEventDate(event, now),
    timeRange,
    location,
    attendance,
    badge?.label,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      className="gap-3"
      onPress={() => openEvent(event.id)}
    >
      <View className="flex-row items-start gap-3">
        <EventDateTile event={event} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline" numberOfLines={2}>
            {event.title}
          </Text>
          <IconText icon={Clock}>{`${weekday} ${timeRange}`}</IconText>
          <IconText icon={event.mode === 'online' ? Video : MapPin} numberOfLines={2}>
            {location}
          </IconText>
        </View>
        {!isCompact && <EventArtwork event={event} width={42} />}
      </View>
      <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-2">
        <IconText icon={Users}>{attendance}</IconText>
        {badge && <Badge {...badge} />}
      </View>
    </Card>
  );
}

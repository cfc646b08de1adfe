import { type Event, getEventPhase, isEventOpen } from '@inkgrove/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { GENRE_APPEARANCES } from '@/components/genreAppearances';
import { getCoverPalette } from '@/components/getCoverPalette';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';
import { colors } from '@/theme/colors';

import { useEventSharing } from '../hooks/useEventSharing';
import { useParticipation } from '../hooks/useParticipation';
import { openEvent } from '../navigation';
import { AttendanceActions } from './AttendanceActions';
import { ClubAttendees } from './ClubAttendees';
import { EventAbout } from './EventAbout';
import { EventConversationRow } from './EventConversationRow';
import { EventHeading } from './EventHeading';
import { EventLogisticsCard } from './EventLogisticsCard';
import { EventSafetyMenu } from './EventSafetyMenu';
import { EventStatusNotice } from './EventStatusNotice';
import { HostActions } from './HostActions';
import { HostMenu } from './HostMenu';

function getGlowColor({ book, genre }: Event): string {
  if (book !== null) {
    return getCoverPalette(book).accent;
  }
  return genre === null ? colors.primary : GENRE_APPEARANCES[genre].palette.accent;
}

export function EventDetail({ event }: { event: Event }): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const participation = useParticipation(event);
  const { shareEvent } = useEventSharing(event);
  const { clubId, nextEventId } = event;
  const isHost = participation.role === 'host';
  const isOpen = isEventOpen(event, now);

  const headerActions = (
    <>
      {isOpen && clubId === null && (
        <IconButton icon={Share2} label="Share meetup" onPress={shareEvent} />
      )}
      {isHost && isOpen && <HostMenu event={event} now={now} />}
      {!isHost && <EventSafetyMenu event={event} />}
    </>
  );
  const attendanceFooter = isOpen && (
    <>
      {!isOnline && (
        <OfflineNotice message="Offline. Reconnect to join or leave." className="py-0" />
      )}
      <AttendanceActions event={event} participation={participation} />
    </>
  );

  return (
    <ScrollScreen
      glowColor={getGlowColor(event)}
      header={<StackHeader actions={headerActions} />}
      footer={isHost ? <HostActions event={event} now={now} /> : attendanceFooter}
    >
      <EventHeading event={event} now={now} />
      <EventStatusNotice phase={getEventPhase(event, now)} participation={participation} />
      {nextEventId !== null && (
        <ListGroup>
          <ListRow icon={Repeat} title="See the next date" onPress={() => openEvent(nextEventId)} />
        </ListGroup>
      )}
      <EventLogisticsCard event={event} userRole={participation.role} now={now} />
      {clubId !== null && <ClubAttendees clubId={clubId} eventId={event.id} />}
      <EventConversationRow event={event} />
      <EventAbout event={event} now={now} />
    </ScrollScreen>
  );
}

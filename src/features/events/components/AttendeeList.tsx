import {
  type Attendance,
  type Event,
  isCheckInOpen,
  isEventOpen,
  STAR_POINTS,
  type WaitlistEntry,
} from '@inkgrove/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconText } from '@/components/IconText';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { ATTENDANCES, WAITLIST_ENTRIES } from '../api/participants';
import { formatAvailability } from '../describeAttendance';
import { useEventSharing } from '../hooks/useEventSharing';
import { useParticipants } from '../hooks/useParticipants';
import { ParticipantRow } from './ParticipantRow';

function describeCheckIn(event: Event, attendances: Attendance[], now: number): string {
  if (event.status === 'cancelled') {
    return ERROR_MESSAGES.event_cancelled;
  }
  if (!isCheckInOpen(event, now)) {
    return ERROR_MESSAGES.check_in_closed;
  }
  const checkedInCount = attendances.filter(({ checkedIn }) => checkedIn).length;
  return `${checkedInCount} of ${attendances.length} checked in. Each reader you check in earns ${STAR_POINTS.attend_event} stars.`;
}

export function AttendeeList({ event }: { event: Event }): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const { shareEvent } = useEventSharing(event);
  const liveAttendances = useParticipants(ATTENDANCES, event.id);
  const liveWaitlist = useParticipants(WAITLIST_ENTRIES, event.id);
  const attendances = liveAttendances.data ?? [];
  const isOpen = isEventOpen(event, now);
  const isPublic = event.clubId === null;
  const canCheckIn = isCheckInOpen(event, now);

  const header = (
    <View className="gap-1 pb-2">
      <Text role="heading" variant="section" numberOfLines={2}>
        {event.title}
      </Text>
      <IconText icon={Users}>{formatAvailability(event, now)}</IconText>
      {attendances.length > 0 && (
        <Notice
          tone={canCheckIn ? 'success' : 'info'}
          message={describeCheckIn(event, attendances, now)}
          className="mt-3"
        />
      )}
    </View>
  );

  return (
    <Screen header={<StackHeader title="Attendees" />}>
      {!isOnline && <OfflineNotice message="Offline. Reconnect to check in or remove readers." />}
      <PagedList<Attendance | WaitlistEntry>
        query={{
          items: [...attendances, ...(liveWaitlist.data ?? [])],
          isLoading: liveAttendances.isLoading,
          error: liveAttendances.error ?? liveWaitlist.error,
          refresh: () => {
            liveAttendances.retry();
            liveWaitlist.retry();
          },
        }}
        // During a promotion, the two listeners can briefly hold the same id.
        keyExtractor={({ id }, index) => (index < attendances.length ? id : `waitlist_${id}`)}
        ListHeaderComponent={header}
        skeleton={<RowSkeletons leading="avatar" />}
        emptyState={
          <EmptyState
            icon={Users}
            title={isOpen ? 'Nobody has joined yet' : 'Nobody joined'}
            message={isPublic ? 'Only you can see who joins.' : 'Your club can see who joins.'}
            action={
              isOpen && isPublic
                ? { label: 'Share meetup', icon: Share2, onPress: shareEvent }
                : undefined
            }
          />
        }
        renderItem={({ item, index }) => (
          <View>
            {index === attendances.length && <SectionHeader title="Waitlist" className="mt-3" />}
            <ParticipantRow participant={item} canCheckIn={canCheckIn} canRemove={isOpen} />
          </View>
        )}
      />
    </Screen>
  );
}

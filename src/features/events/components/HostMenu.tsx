import { cancelEventContract, endEventContract, type Event, getEventPhase } from '@inkgrove/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';

import { confirmAction } from '@/components/dialogs';
import { OptionsMenu } from '@/components/OptionsMenu';
import { useIsOnline } from '@/lib/useIsOnline';

import { useEventMutation } from '../hooks/useEventMutation';
import { openNewEvent } from '../navigation';

function describeNotices({ attendeeCount, waitlistCount }: Event): string {
  const readerCount = attendeeCount + waitlistCount;
  const readers = readerCount === 1 ? 'reader' : `${readerCount} readers`;
  return readerCount > 0 ? `We’ll tell the ${readers} who joined. ` : '';
}

function confirmCancellation(event: Event): Promise<boolean> {
  return confirmAction({
    title: event.series ? 'Cancel this and all later dates?' : 'Cancel this meetup?',
    message: `${describeNotices(event)}This can’t be undone.`,
    icon: CalendarX,
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

function confirmSkip(event: Event): Promise<boolean> {
  return confirmAction({
    title: 'Skip this date?',
    message: `${describeNotices(event)}The next date opens now.`,
    icon: SkipForward,
    confirmLabel: 'Skip it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

function confirmEnd(): Promise<boolean> {
  return confirmAction({
    title: 'End this meetup now?',
    message: 'Nobody else can join. You can still check readers in for a day.',
    icon: CalendarCheck,
    confirmLabel: 'End it',
    cancelLabel: 'Not yet',
  });
}

/** The host's further actions on an open event. */
export function HostMenu({ event, now }: { event: Event; now: number }): ReactElement {
  const isOffline = !useIsOnline();
  const cancelMutation = useEventMutation(cancelEventContract);
  const endMutation = useEventMutation(endEventContract);
  const eventId = event.id;
  const onlineOnly = { subtitle: isOffline ? 'Needs a connection' : null, disabled: isOffline };

  async function cancelEvent(isThisDateOnly: boolean): Promise<void> {
    if (await (isThisDateOnly ? confirmSkip(event) : confirmCancellation(event))) {
      cancelMutation.mutate({ eventId, isThisDateOnly });
    }
  }

  async function endEvent(): Promise<void> {
    if (await confirmEnd()) {
      endMutation.mutate({ eventId });
    }
  }

  const endAction = {
    title: 'End meetup',
    icon: CalendarCheck,
    onPress: () => void endEvent(),
    ...onlineOnly,
  };
  const skipAction = {
    title: 'Skip this date',
    icon: SkipForward,
    onPress: () => void cancelEvent(true),
    ...onlineOnly,
  };
  const scheduleAction = {
    title: 'Schedule next',
    subtitle: 'Same details and time, on a later date',
    icon: CalendarPlus,
    onPress: () => openNewEvent({ previousEventId: eventId }),
  };
  const cancelAction = {
    title: event.series ? 'Cancel all dates' : 'Cancel meetup',
    icon: CalendarX,
    isDanger: true,
    onPress: () => void cancelEvent(false),
    ...onlineOnly,
  };

  return (
    <OptionsMenu
      label="Meetup options"
      isLoading={cancelMutation.isPending || endMutation.isPending}
      actions={[
        ...(getEventPhase(event, now) === 'started' ? [endAction] : []),
        event.series ? skipAction : scheduleAction,
        cancelAction,
      ]}
    />
  );
}

import { cancelEventContract, type Event } from '@inkgrove/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { confirmAction } from '@/components/dialogs';
import { OptionsMenu } from '@/components/OptionsMenu';
import { useIsOnline } from '@/lib/useIsOnline';

import { useEventMutation } from '../hooks/useEventMutation';
import { openNewEvent } from '../navigation';

function confirmCancellation({ attendeeCount, waitlistCount }: Event): Promise<boolean> {
  const readerCount = attendeeCount + waitlistCount;
  const readers = readerCount === 1 ? 'reader' : `${readerCount} readers`;
  const noticeText = readerCount > 0 ? `We’ll tell the ${readers} who joined. ` : '';
  return confirmAction({
    title: 'Cancel this meetup?',
    message: `${noticeText}This can’t be undone.`,
    icon: CalendarX,
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}

/** The host's further actions on an open event. */
export function HostMenu({ event }: { event: Event }): ReactElement {
  const isOffline = !useIsOnline();
  const cancelMutation = useEventMutation(cancelEventContract);

  async function cancelEvent(): Promise<void> {
    if (await confirmCancellation(event)) {
      cancelMutation.mutate({ eventId: event.id });
    }
  }

  return (
    <OptionsMenu
      label="Meetup options"
      isLoading={cancelMutation.isPending}
      actions={[
        {
          title: 'Schedule next',
          subtitle: 'Same details and time, on a later date',
          icon: CalendarPlus,
          onPress: () => openNewEvent({ previousEventId: event.id }),
        },
        {
          title: 'Cancel meetup',
          subtitle: isOffline ? 'Needs a connection' : null,
          icon: CalendarX,
          isDanger: true,
          disabled: isOffline,
          onPress: () => void cancelEvent(),
        },
      ]}
    />
  );
}

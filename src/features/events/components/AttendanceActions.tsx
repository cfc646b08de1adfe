import {
  countFreeSeats,
  type Event,
  getEventRoomId,
  joinEventContract,
  leaveEventContract,
} from '@inkgrove/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { openRoom } from '@/features/rooms/openRoom';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useIsOnline } from '@/lib/useIsOnline';

import { useEventMutation } from '../hooks/useEventMutation';
import { useRequestReminderPermission } from '../hooks/useEventReminders';
import type { Participation } from '../hooks/useParticipation';

interface AttendanceActionsProps {
  event: Event;
  participation: Participation;
}

function confirmLeaving(event: Event): Promise<boolean> {
  return confirmAction({
    title: 'Leave this meetup?',
    message:
      event.waitlistCount > 0
        ? 'Your seat goes to the next reader on the waitlist.'
        : 'You can join again while there are seats left.',
    icon: LogOut,
    confirmLabel: 'Leave meetup',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
}

/** Join, Leave or Full, for anyone but the host of an open event. */
export function AttendanceActions({
  event,
  participation,
}: AttendanceActionsProps): ReactElement | null {
  const isOffline = !useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;
  const joinMutation = useEventMutation(joinEventContract);
  const leaveMutation = useEventMutation(leaveEventContract);
  const requestReminderPermission = useRequestReminderPermission();
  const request = { eventId: event.id };
  const buttonState = {
    disabled: isOffline,
    isLoading: joinMutation.isPending || leaveMutation.isPending,
  };

  async function leaveEvent(): Promise<void> {
    if (await confirmLeaving(event)) {
      leaveMutation.mutate(request);
    }
  }

  if (participation.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-[54px] rounded-full" />
      </SkeletonGroup>
    );
  }
  if (participation.hasFailed) {
    return isOffline ? null : (
      <Button label="Check my seat again" variant="secondary" onPress={participation.retry} />
    );
  }
  if (participation.role === 'attendee') {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Leave"
          variant="secondary"
          className="grow px-4"
          onPress={() => void leaveEvent()}
          {...buttonState}
        />
        <Button
          label="Message the group"
          className="grow px-4"
          onPress={() => openRoom(getEventRoomId(event.id))}
        />
      </View>
    );
  }
  if (participation.role === 'waitlisted') {
    return (
      <Button
        label="Leave waitlist"
        variant="secondary"
        onPress={() => leaveMutation.mutate(request)}
        {...buttonState}
      />
    );
  }

  if (participation.isRemoved) {
    return <Notice tone="warning" message={ERROR_MESSAGES.attendee_removed} />;
  }
  if (isSuspended) {
    return <SuspensionNotice activity="join meetups" />;
  }

  const joinOptions = { onSuccess: requestReminderPermission };
  const joinEvent = (): void => joinMutation.mutate(request, joinOptions);
  if (countFreeSeats(event) > 0) {
    return <Button label="Join" onPress={joinEvent} {...buttonState} />;
  }
  return (
    <View className="flex-row gap-2">
      <Button label="Full" disabled className="grow" onPress={joinEvent} />
      <Button
        label="Join waitlist"
        className="shrink grow-[2]"
        onPress={() => joinMutation.mutate({ ...request, allowWaitlist: true }, joinOptions)}
        {...buttonState}
      />
    </View>
  );
}

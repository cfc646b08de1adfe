import { type Event, isCheckInOpen, isEventOpen } from '@inkgrove/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import { openAttendees, openEventEditor, openNewEvent } from '../navigation';

interface HostActionsProps {
  event: Event;
  now: number;
}

export function HostActions({ event, now }: HostActionsProps): ReactElement {
  const secondAction = isEventOpen(event, now)
    ? { label: 'Edit', icon: Pencil, onPress: () => openEventEditor(event.id) }
    : { label: 'Schedule next', onPress: () => openNewEvent({ previousEventId: event.id }) };
  const hasNextDate = event.nextEventId !== null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {!hasNextDate && <Button variant="secondary" className="grow px-4" {...secondAction} />}
      <Button
        label={isCheckInOpen(event, now) ? 'Check in attendees' : 'Attendees'}
        className="grow px-4"
        onPress={() => openAttendees(event.id)}
      />
    </View>
  );
}

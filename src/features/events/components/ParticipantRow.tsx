import {
  type Attendance,
  checkInAttendeeContract,
  removeAttendeeContract,
  undoCheckInContract,
  type WaitlistEntry,
} from '@inkgrove/domain';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { IconButton } from '@/components/IconButton';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { useIsOnline } from '@/lib/useIsOnline';
import { colors } from '@/theme/colors';

import { useEventMutation } from '../hooks/useEventMutation';

interface ParticipantRowProps {
  participant: Attendance | WaitlistEntry;
  canCheckIn: boolean;
  canRemove: boolean;
}

export function ParticipantRow({
  participant,
  canCheckIn,
  canRemove,
}: ParticipantRowProps): ReactElement {
  const { eventId, userId, handle } = participant;
  const isOffline = !useIsOnline();
  const isCompact = useIsCompactLayout();
  const checkInMutation = useEventMutation(checkInAttendeeContract);
  const undoMutation = useEventMutation(undoCheckInContract);
  const removeMutation = useEventMutation(removeAttendeeContract, {
    successMessage: `${handle} was removed`,
  });
  const checkedIn = 'checkedIn' in participant ? participant.checkedIn : null;

  async function removeParticipant(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${handle}?`,
      message: 'They’ll be told, and can’t join this meetup again.',
      icon: UserMinus,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMutation.mutate({ eventId, userId });
    }
  }

  const checkInLabel = `Check in ${handle}`;
  const checkInProps = {
    disabled: isOffline,
    isLoading: checkInMutation.isPending,
    onPress: () => checkInMutation.mutate({ eventId, userId }),
  };
  const checkInButton = isCompact ? (
    <IconButton icon={Check} label={checkInLabel} size="small" {...checkInProps} />
  ) : (
    <Button label="Check in" aria-label={checkInLabel} size="small" {...checkInProps} />
  );

  return (
    <ProfileLinkRow
      userId={userId}
      handle={handle}
      subtitle={checkedIn === true ? 'Checked in' : undefined}
      trailing={
        <View className="flex-row items-center gap-2">
          {checkedIn === true && <CircleCheck size={24} color={colors.primaryText} />}
          {checkedIn === true && canCheckIn && (
            <IconButton
              icon={Undo2}
              label={`Undo check-in of ${handle}`}
              variant="muted"
              size="small"
              disabled={isOffline}
              isLoading={undoMutation.isPending}
              onPress={() => undoMutation.mutate({ eventId, userId })}
            />
          )}
          {checkedIn === false && canCheckIn && checkInButton}
          {canRemove && (
            <IconButton
              icon={UserMinus}
              label={`Remove ${handle}`}
              variant="muted"
              size="small"
              disabled={isOffline}
              isLoading={removeMutation.isPending}
              onPress={() => void removeParticipant()}
            />
          )}
        </View>
      }
    />
  );
}

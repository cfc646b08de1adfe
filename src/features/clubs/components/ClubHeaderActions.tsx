import { type Club, deleteClubContract, removeClubMemberContract } from '@inkgrove/domain';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { confirmAction } from '@/components/dialogs';
import { IconButton } from '@/components/IconButton';
import { OptionsMenu } from '@/components/OptionsMenu';
import { showToast } from '@/components/toasts';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { getDetailPath } from '@/lib/detailPaths';
import { useSession } from '@/lib/session/useSession';

import { useClubMutation } from '../hooks/useClubMutation';
import { useJoinRequests } from '../hooks/useJoinRequests';

function returnToRooms(message: string): void {
  router.dismissTo('/');
  showToast({ message });
}

export function ClubHeaderActions({ club }: { club: Club }): ReactElement {
  const { id: clubId } = club;
  const session = useSession();
  const isOwner = club.ownerId === session.uid;
  const requests = useJoinRequests(isOwner ? clubId : null);
  // The hook's own callbacks still run after the listener has removed the club from this screen.
  const removal = useClubMutation(removeClubMemberContract, {
    onSuccess: () => returnToRooms('You left the club'),
  });
  const deletion = useClubMutation(deleteClubContract, {
    onSuccess: () => returnToRooms('Club deleted'),
  });
  const [isReporting, setIsReporting] = useState(false);
  const clubPath = getDetailPath('club', clubId);

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: LogOut,
      title: 'Leave this club?',
      message:
        'You lose its chat and your seats at its meetups. Your messages stay. To come back, you need an invitation.',
      confirmLabel: 'Leave club',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ clubId, userId: session.uid });
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Trash,
      title: 'Delete this club?',
      message:
        'Its chat and history are erased for everyone, and its meetups are cancelled. To leave it running, hand it to another member.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ clubId });
    }
  }

  const ownerActions = [
    {
      icon: Trash,
      title: 'Delete club',
      isDanger: true,
      onPress: () => void confirmAndDelete(),
    },
  ];
  const memberActions = [
    { icon: Flag, title: 'Report club', onPress: () => setIsReporting(true) },
    {
      icon: LogOut,
      title: 'Leave club',
      isDanger: true,
      onPress: () => void confirmAndLeave(),
    },
  ];

  return (
    <>
      {isOwner && (
        <IconButton
          icon={UserRoundPlus}
          label="Invite"
          badgeCount={requests.data?.length}
          onPress={() => router.navigate(`${clubPath}/invite`)}
        />
      )}
      <OptionsMenu
        label="Club options"
        isLoading={removal.isPending || deletion.isPending}
        actions={[
          { icon: Users, title: 'Members', onPress: () => router.navigate(`${clubPath}/members`) },
          ...(isOwner ? ownerActions : memberActions),
        ]}
      />
      <ReportSheet
        target={isReporting ? { type: 'club', id: clubId } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

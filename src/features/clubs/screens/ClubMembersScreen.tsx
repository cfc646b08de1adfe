import {
  type Club,
  type ClubMember,
  MAX_CLUB_MEMBERS,
  removeClubMemberContract,
  transferClubContract,
} from '@inkgrove/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { OfflineNotice } from '@/components/OfflineNotice';
import { OptionsMenu } from '@/components/OptionsMenu';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { getDetailPath } from '@/lib/detailPaths';
import { formatDate } from '@/lib/formatDates';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { ClubUnavailable } from '../components/ClubUnavailable';
import { useClub } from '../hooks/useClub';
import { useClubMutation } from '../hooks/useClubMutation';

interface MemberProps {
  club: Club;
  member: ClubMember;
}

function MemberMenu({ club, member: { userId, handle } }: MemberProps): ReactElement {
  const transfer = useClubMutation(transferClubContract);
  const removal = useClubMutation(removeClubMemberContract);

  async function confirmAndTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Crown,
      title: `Hand the club to ${handle}?`,
      message:
        'They will let readers in, choose the books and set the schedule. You stay a member.',
      confirmLabel: 'Hand over',
    });
    if (isConfirmed) {
      transfer.mutate({ clubId: club.id, userId });
    }
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: UserRoundX,
      title: `Remove ${handle}?`,
      message: 'They lose the club’s chat and their seats at its meetups. Their messages stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ clubId: club.id, userId });
    }
  }

  return (
    <OptionsMenu
      label={handle}
      buttonLabel={`Options for ${handle}`}
      isLoading={transfer.isPending || removal.isPending}
      actions={[
        { icon: Crown, title: 'Make owner', onPress: () => void confirmAndTransfer() },
        {
          icon: UserRoundX,
          title: 'Remove from club',
          isDanger: true,
          onPress: () => void confirmAndRemove(),
        },
      ]}
    />
  );
}

function MemberRow({ club, member }: MemberProps): ReactElement {
  const canManage = club.ownerId === useSession().uid;
  const menu = canManage ? <MemberMenu club={club} member={member} /> : null;
  return (
    <ProfileLinkRow
      userId={member.userId}
      handle={member.handle}
      subtitle={`Joined ${formatDate(member.joinedAt)}`}
      trailing={member.userId === club.ownerId ? <Badge label="Owner" icon={Crown} /> : menu}
    />
  );
}

export function ClubMembersScreen(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const { uid } = useSession();
  const { club, isLoading } = useClub(clubId);
  const isOnline = useIsOnline();
  if (club === null) {
    return <ClubUnavailable isLoading={isLoading} />;
  }

  const { members } = club;
  const openInvite = (): void => router.navigate(`${getDetailPath('club', clubId)}/invite`);
  return (
    <ScrollScreen
      header={<StackHeader title="Members" />}
      footer={
        club.ownerId === uid && (
          <Button label="Invite readers" icon={UserRoundPlus} onPress={openInvite} />
        )
      }
    >
      {!isOnline && (
        <OfflineNotice message="Offline. Changes need a connection." className="px-0 py-0" />
      )}
      <Text variant="overline" color="muted">
        {club.name} · {members.length} of {MAX_CLUB_MEMBERS}
      </Text>
      <View>
        {members.map((member) => (
          <MemberRow key={member.userId} club={club} member={member} />
        ))}
      </View>
    </ScrollScreen>
  );
}

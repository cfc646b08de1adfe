import { type Club, createWebLink, getClubInvitationContract } from '@inkgrove/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoverFan } from '@/components/CoverFan';
import { confirmAction } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { runSystemAction } from '@/components/runSystemAction';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatDate } from '@/lib/formatDates';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { callClubFunction } from '../api';
import { ClubUnavailable } from '../components/ClubUnavailable';
import { JoinRequestList } from '../components/JoinRequestList';
import { useClub } from '../hooks/useClub';
import { useClubMutation } from '../hooks/useClubMutation';

function OwnerInvite({ club }: { club: Club }): ReactElement {
  const session = useSession();
  const { config, files } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['clubInvitation', club.id];
  const replacement = useClubMutation(getClubInvitationContract, {
    onSuccess: (newInvitation) => queryClient.setQueryData(queryKey, newInvitation),
  });
  const {
    data: invitation,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () =>
      callClubFunction(session, getClubInvitationContract, {
        clubId: club.id,
        shouldReplace: false,
      }),
  });

  async function confirmAndReplace(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Make a new code?',
      message: 'The old code and its link stop working. Members and waiting readers stay.',
      confirmLabel: 'Replace code',
    });
    if (isConfirmed) {
      replacement.mutate({ clubId: club.id, shouldReplace: true });
    }
  }

  function shareInvitation(code: string): void {
    const link = createWebLink(config.webUrl, 'invitation', code);
    const text = `Join my book club, ${club.name}, on Inkgrove: ${link}\nOr enter the code ${code} in the app.`;
    runSystemAction(files.shareText(text), 'The invitation couldn’t be shared.');
  }

  return (
    <ScrollScreen
      gradient="emerald"
      header={<StackHeader title="Invite" />}
      footer={
        <Button
          label="Share invitation"
          icon={Share2}
          disabled={invitation === undefined}
          onPress={() => invitation && shareInvitation(invitation.code)}
        />
      }
    >
      <CoverFan variant="titled" width={280} />
      <View className="gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          Bring your people
        </Text>
        <Text color="muted" className="text-center">
          Only readers with this invitation can ask to join, and you let each one in.
        </Text>
      </View>
      {invitation === undefined && error === null && <Skeleton className="h-32 rounded-card" />}
      {invitation === undefined && error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {invitation !== undefined && (
        <Card className="items-center gap-1 pb-1">
          <Text variant="overline" color="muted" className="text-center">
            Invitation code · until {formatDate(invitation.expiresAt)}
          </Text>
          <Text selectable variant="title" maxFontSizeMultiplier={1.1} className="tracking-[4px]">
            {invitation.code}
          </Text>
          <Button
            label="Make a new code"
            variant="text"
            size="medium"
            isLoading={replacement.isPending}
            onPress={() => void confirmAndReplace()}
          />
        </Card>
      )}
      <JoinRequestList clubId={club.id} />
    </ScrollScreen>
  );
}

export function ClubInviteScreen(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const { uid } = useSession();
  const { club, isLoading } = useClub(clubId);

  if (club === null) {
    return <ClubUnavailable isLoading={isLoading} />;
  }
  if (club.ownerId !== uid) {
    return (
      <ScrollScreen header={<StackHeader title="Invite" />}>
        <EmptyState
          icon={Lock}
          title="Only the owner invites."
          message="Ask them to share the invitation with your friend."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </ScrollScreen>
    );
  }
  return <OwnerInvite club={club} />;
}

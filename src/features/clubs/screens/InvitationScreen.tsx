import {
  type ClubJoinRequest,
  type InvitationPreview,
  previewInvitationContract,
  removeClubMemberContract,
  requestToJoinClubContract,
} from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CoverFan } from '@/components/CoverFan';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { NotFoundState } from '@/components/NotFoundState';
import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { getDetailPath } from '@/lib/detailPaths';
import { getErrorMessage } from '@/lib/errorMessages';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { formatCount } from '@/lib/formatNumbers';
import { getErrorReason } from '@/lib/getErrorReason';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';

import { callClubFunction, subscribeToOwnJoinRequest } from '../api';
import { useClub } from '../hooks/useClub';
import { useClubMutation } from '../hooks/useClubMutation';

function JoinOffer({ code, preview }: { code: string; preview: InvitationPreview }): ReactElement {
  const { clubId, name, ownerHandle, memberCount } = preview;
  const session = useSession();
  const { club } = useClub(clubId);
  const isSuspended = useSuspensionEnd() !== null;
  const request = useLiveData(
    useCallback<Subscribe<ClubJoinRequest | null>>(
      (observer) => subscribeToOwnJoinRequest(session, clubId, observer),
      [session, clubId],
    ),
  );
  // Restarting the listener shows the result also when it has failed or missed the write.
  const submission = useClubMutation(requestToJoinClubContract, { onSuccess: request.retry });
  const withdrawal = useClubMutation(removeClubMemberContract, { onSuccess: request.retry });

  if (club !== null) {
    return <Redirect href={getDetailPath('club', clubId)} />;
  }
  return (
    <>
      <CoverFan width={220} />
      <View className="gap-1.5">
        <Text variant="overline" color="muted" className="text-center">
          Private club · {formatCount(memberCount, 'member')}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        <Text color="muted" className="text-center">
          Run by {ownerHandle}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title="Members see your progress"
          subtitle="Only in the club’s book, and nothing else of your list. You can switch it off."
        />
        <ListRow
          icon={Lock}
          title="Join people you know"
          subtitle="Its chat is private. Moderators look in only when a member reports something."
        />
      </ListGroup>
      {isSuspended && <SuspensionNotice activity="join a club" />}
      {request.data ? (
        <>
          <Notice
            tone="success"
            message={`Request sent. You’ll be told when ${ownerHandle} lets you in.`}
          />
          <Button
            label="Withdraw request"
            variant="secondary"
            isLoading={withdrawal.isPending}
            onPress={() => withdrawal.mutate({ clubId, userId: session.uid })}
          />
        </>
      ) : (
        <Button
          label="Ask to join"
          isLoading={submission.isPending || request.isLoading}
          disabled={isSuspended}
          onPress={() => submission.mutate({ code })}
        />
      )}
    </>
  );
}

export function InvitationScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const session = useSession();
  const { isAnonymous } = useCurrentUser();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invitationPreview', code],
    queryFn: () => callClubFunction(session, previewInvitationContract, { code }),
    enabled: !isAnonymous,
    // Each request for an incorrect code counts against the limit on guesses.
    refetchOnWindowFocus: false,
  });

  function renderContent(): ReactElement {
    if (isAnonymous) {
      return (
        <EmptyState
          icon={Users}
          title="You’re invited to a book club."
          message="Link an account to see it and ask to join. You come straight back here."
          action={{
            label: 'Link account',
            onPress: () =>
              router.navigate({ pathname: '/link-account', params: { invitationCode: code } }),
          }}
        />
      );
    }
    if (preview !== undefined) {
      return <JoinOffer code={code} preview={preview} />;
    }
    if (error === null) {
      return <RowSkeletons leading="icon" count={3} />;
    }
    return ['invitation_not_found', 'invalid_request'].includes(getErrorReason(error)) ? (
      <NotFoundState
        title="This invitation doesn’t work."
        message="It may have expired or been replaced. Ask for a new one."
      />
    ) : (
      <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
    );
  }

  return (
    <ScrollScreen gradient="emerald" header={<StackHeader title="Invitation" />}>
      {renderContent()}
    </ScrollScreen>
  );
}

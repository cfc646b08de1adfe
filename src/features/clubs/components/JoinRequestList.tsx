import {
  acceptJoinRequestContract,
  type ClubJoinRequest,
  removeClubMemberContract,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { getErrorMessage } from '@/lib/errorMessages';

import { useClubMutation } from '../hooks/useClubMutation';
import { useJoinRequests } from '../hooks/useJoinRequests';

function JoinRequestRow({ request }: { request: ClubJoinRequest }): ReactElement {
  const { clubId, userId, handle } = request;
  const acceptance = useClubMutation(acceptJoinRequestContract);
  const rejection = useClubMutation(removeClubMemberContract);
  const isCompact = useIsCompactLayout();
  const buttons = (
    <View className="flex-row justify-end gap-2">
      <Button
        label="Decline"
        aria-label={`Decline ${handle}`}
        variant="secondary"
        size="small"
        isLoading={rejection.isPending}
        disabled={acceptance.isPending}
        onPress={() => rejection.mutate({ clubId, userId })}
      />
      <Button
        label="Let in"
        aria-label={`Let in ${handle}`}
        size="small"
        isLoading={acceptance.isPending}
        disabled={rejection.isPending}
        onPress={() => acceptance.mutate({ clubId, userId })}
      />
    </View>
  );

  return (
    <>
      <ProfileLinkRow userId={userId} handle={handle} trailing={isCompact ? null : buttons} />
      {isCompact && buttons}
    </>
  );
}

export function JoinRequestList({ clubId }: { clubId: string }): ReactElement {
  const { data, error, isLoading, retry } = useJoinRequests(clubId);

  return (
    <View className="gap-1">
      <SectionHeader title="Waiting for you" />
      {isLoading && <RowSkeletons leading="avatar" count={1} />}
      {error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {data?.length === 0 && (
        <Text color="muted">Nobody yet. Readers who use the invitation show up here.</Text>
      )}
      {data?.map((request) => (
        <JoinRequestRow key={request.id} request={request} />
      ))}
    </View>
  );
}

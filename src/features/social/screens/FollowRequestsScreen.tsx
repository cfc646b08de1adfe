import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { FollowListLayout } from '../components/FollowListLayout';
import { FollowRequestButtons } from '../components/FollowRequestButtons';
import { ReaderMenu } from '../components/ReaderMenu';

export function FollowRequestsScreen(): ReactElement {
  const { requiresFollowApproval } = useCurrentUser();
  const emptyContent = {
    title: 'No requests waiting.',
    message: requiresFollowApproval
      ? 'Readers who ask to follow you show up here.'
      : 'Turn on “Approve new followers” to choose who follows you.',
    action: requiresFollowApproval
      ? { label: 'See your followers', onPress: () => router.dismissTo('/followers') }
      : { label: 'Open Settings', onPress: () => router.navigate('/settings') },
  };

  return (
    <FollowListLayout
      title="Follow requests"
      listName="requests"
      emptyContent={emptyContent}
      offlineMessage="Offline. Reconnect to answer requests."
      renderActions={(profile) => (
        <>
          <FollowRequestButtons profile={profile} />
          <ReaderMenu profile={profile} isInRow />
        </>
      )}
    />
  );
}

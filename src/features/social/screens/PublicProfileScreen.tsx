import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { FollowOfflineNotice } from '../components/FollowOfflineNotice';
import { PublicProfileContent } from '../components/PublicProfileContent';
import { PublicProfileSkeleton } from '../components/PublicProfileSkeleton';
import { ReaderMenu } from '../components/ReaderMenu';
import { usePublicProfile } from '../hooks/usePublicProfile';

export function PublicProfileScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isOwnProfile = userId === useSession().uid;
  const { data: profile, error, retry } = usePublicProfile(userId);

  if (profile) {
    const menu = isOwnProfile ? null : <ReaderMenu profile={profile} />;
    return (
      <Screen gradient="emerald" header={<StackHeader actions={menu} className="pb-2" />}>
        <FollowOfflineNotice />
        <PublicProfileContent key={userId} profile={profile} isOwnProfile={isOwnProfile} />
      </Screen>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (profile === null) {
      return (
        <NotFoundState
          title="Reader not found"
          message="This profile may have been deleted, or the link may be out of date."
        />
      );
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={retry} />
    ) : (
      <PublicProfileSkeleton />
    );
  }

  return (
    <ScrollScreen gradient="emerald" className="pt-0" header={<StackHeader />}>
      {renderPlaceholder()}
    </ScrollScreen>
  );
}

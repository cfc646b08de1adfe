import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useInvalidateOnFocus } from '@/lib/useInvalidateOnFocus';

import { fetchFollowProfiles, type FollowDirection } from '../api/follows';
import { useProfilePages } from '../hooks/useProfilePages';
import { FollowOfflineNotice } from './FollowOfflineNotice';
import { ReaderList } from './ReaderList';

type EmptyContent = ComponentProps<typeof EmptyState>;

interface FollowListLayoutProps {
  title: string;
  direction: FollowDirection;
  emptyContent: EmptyContent;
}

const FOLLOWS_QUERY_KEY = ['follows'] as const;

const ANONYMOUS_CONTENT: EmptyContent = {
  title: 'You’re reading anonymously.',
  message: 'Link an account to follow readers and be followed.',
  action: { label: 'Link account', onPress: () => router.navigate('/link-account') },
};

export function FollowListLayout({
  title,
  direction,
  emptyContent,
}: FollowListLayoutProps): ReactElement {
  const { isAnonymous } = useCurrentUser();
  const query = useProfilePages([...FOLLOWS_QUERY_KEY, direction], (session, cursor) =>
    fetchFollowProfiles(session, direction, cursor),
  );
  useInvalidateOnFocus(FOLLOWS_QUERY_KEY);

  return (
    <Screen header={<StackHeader title={title} />}>
      <FollowOfflineNotice />
      <ReaderList
        query={query}
        hasMenus
        emptyState={
          <EmptyState icon={Users} {...(isAnonymous ? ANONYMOUS_CONTENT : emptyContent)} />
        }
      />
    </Screen>
  );
}

import type { PublicProfile } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { showErrorToast } from '@/components/showErrorToast';
import { useRequireLinkedAccount } from '@/features/auth/hooks/useRequireLinkedAccount';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { createFollow, deleteFollow } from '../api/follows';
import { useIsFollowing } from '../hooks/useIsFollowing';

interface FollowButtonProps extends Pick<ButtonProps, 'size'> {
  profile: PublicProfile;
}

export function FollowButton({ profile, size }: FollowButtonProps): ReactElement {
  const session = useSession();
  const { isAnonymous } = useCurrentUser();
  const isOnline = useIsOnline();
  const requireLinkedAccount = useRequireLinkedAccount();
  const follow = useIsFollowing(profile.id);
  const mutation = useMutation({
    mutationFn: (shouldFollow: boolean) =>
      shouldFollow ? createFollow(session, profile.id) : deleteFollow(session, profile.id),
    onError: (error) => showErrorToast(error),
  });
  const isFollowing = mutation.isPending ? !mutation.variables : follow.data;
  // An anonymous user follows nobody, so the button does not wait for the listener.
  const isFollowStateKnown = isAnonymous || !follow.isLoading;
  const label = isFollowing ? 'Unfollow' : 'Follow';

  function toggleFollow(): void {
    if (isFollowing) {
      mutation.mutate(false);
    } else {
      requireLinkedAccount('follow readers', () => mutation.mutate(true));
    }
  }

  return (
    <Button
      label={label}
      aria-label={`${label} ${profile.handle}`}
      variant={isFollowing ? 'secondary' : 'primary'}
      size={size}
      isLoading={mutation.isPending}
      disabled={!isOnline || !isFollowStateKnown}
      onPress={toggleFollow}
    />
  );
}

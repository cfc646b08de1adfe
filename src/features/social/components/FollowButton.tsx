import type { PublicProfile } from '@inkgrove/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useRequireLinkedAccount } from '@/features/auth/hooks/useRequireLinkedAccount';
import { describeSuspension } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import type { Session } from '@/lib/session/Session';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { deleteFollowRequest } from '../api/follows';
import { type FollowState, useFollowState } from '../hooks/useFollowState';
import { getFollowStore } from '../store';

interface FollowButtonProps extends Pick<ButtonProps, 'size'> {
  profile: PublicProfile;
}

const LABELS_BY_STATE = {
  none: { label: 'Follow', accessibleVerb: 'Follow' },
  requested: { label: 'Requested', accessibleVerb: 'Requested. Cancel your request to' },
  following: { label: 'Unfollow', accessibleVerb: 'Unfollow' },
};

function changeFollow(session: Session, followeeId: string, fromState: FollowState): Promise<void> {
  switch (fromState) {
    case 'none':
      return getFollowStore(session).getState().followUser(followeeId);
    case 'requested':
      return deleteFollowRequest(session, followeeId);
    case 'following':
      return getFollowStore(session).getState().unfollowUser(followeeId);
  }
}

export function FollowButton({ profile, size }: FollowButtonProps): ReactElement {
  const session = useSession();
  const queryClient = useQueryClient();
  const { isAnonymous } = useCurrentUser();
  const isOnline = useIsOnline();
  const suspensionEnd = useSuspensionEnd();
  const requireLinkedAccount = useRequireLinkedAccount();
  const follow = useFollowState(profile.id);
  const mutationKey = ['toggleFollow', profile.id];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (fromState: FollowState) => changeFollow(session, profile.id, fromState),
    onError: (error) => showErrorToast(error),
  });
  const state = mutation.isPending ? mutation.variables : follow.state;
  // An anonymous user follows nobody, so the button does not wait for the listener.
  const isFollowStateKnown = isAnonymous || !follow.isLoading;
  const { label, accessibleVerb } = LABELS_BY_STATE[state];

  function toggleFollow(): void {
    // A second tap can arrive before the render that shows the first as pending.
    if (queryClient.isMutating({ mutationKey }) > 0) {
      return;
    }
    if (state !== 'none') {
      mutation.mutate(state);
    } else if (suspensionEnd !== null) {
      showToast({ tone: 'error', message: describeSuspension('follow readers', suspensionEnd) });
    } else {
      requireLinkedAccount('follow readers', () => mutation.mutate('none'));
    }
  }

  return (
    <Button
      label={label}
      aria-label={`${accessibleVerb} ${profile.handle}`}
      variant={state === 'none' ? 'primary' : 'secondary'}
      size={size}
      isLoading={mutation.isPending}
      disabled={!isOnline || !isFollowStateKnown}
      onPress={toggleFollow}
    />
  );
}

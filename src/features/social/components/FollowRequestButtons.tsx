import type { PublicProfile } from '@inkgrove/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toasts';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { acceptFollowRequest, removeFollower } from '../api/follows';
import { useFollowerMutation } from '../hooks/useFollowerMutation';

export function FollowRequestButtons({
  profile: { id, handle },
}: {
  profile: PublicProfile;
}): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const acceptMutation = useFollowerMutation(async () => {
    await acceptFollowRequest(session, id);
    showToast({ tone: 'success', message: `${handle} follows you now` });
  });
  const declineMutation = useFollowerMutation(async () => {
    await removeFollower(session, id);
    showToast({ message: 'Request declined', detail: `${handle} isn’t told.` });
  });

  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Accept"
        aria-label={`Accept ${handle}`}
        size="small"
        isLoading={acceptMutation.isPending}
        disabled={!isOnline || declineMutation.isPending}
        onPress={() => acceptMutation.mutate()}
      />
      <IconButton
        icon={X}
        label={`Decline ${handle}`}
        size="small"
        isLoading={declineMutation.isPending}
        disabled={!isOnline || acceptMutation.isPending}
        onPress={() => declineMutation.mutate()}
      />
    </View>
  );
}

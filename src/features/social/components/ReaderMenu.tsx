import type { PublicProfile, ReportTarget } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { confirmAction } from '@/components/dialogs';
import { OptionsMenu } from '@/components/OptionsMenu';
import { showToast } from '@/components/toasts';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useBlockUser } from '@/features/blocking/hooks/useBlockUser';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useSession } from '@/lib/session/useSession';

import { removeFollower } from '../api/follows';
import { useFollowerMutation } from '../hooks/useFollowerMutation';

interface ReaderMenuProps {
  profile: PublicProfile;
  isFollower?: boolean;
  isInRow?: boolean;
}

function confirmRemoval(handle: string, requiresFollowApproval: boolean): Promise<boolean> {
  const nextStep = requiresFollowApproval
    ? 'They can ask to follow you again.'
    : 'They can follow you again, unless you turn on “Approve new followers” in Settings.';
  return confirmAction({
    icon: UserRoundMinus,
    title: `Remove ${handle}?`,
    message: `Your updates leave their feed, and they aren’t told. ${nextStep}`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}

export function ReaderMenu({ profile, isFollower, isInRow }: ReaderMenuProps): ReactElement {
  const { id, handle } = profile;
  const session = useSession();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const blockUser = useBlockUser();
  const isBlocked = useBlockedUserIds().has(id);
  const removeMutation = useFollowerMutation(async () => {
    await removeFollower(session, id);
    showToast({ message: `${handle} no longer follows you` });
  });

  async function confirmAndRemove(): Promise<void> {
    if (await confirmRemoval(handle, session.userStore.getState().requiresFollowApproval)) {
      removeMutation.mutate();
    }
  }

  const removeAction = {
    icon: UserRoundMinus,
    title: 'Remove follower',
    onPress: () => void confirmAndRemove(),
  };
  const reportAction = {
    icon: Flag,
    title: `Report ${handle}`,
    onPress: () => setReportTarget({ type: 'user', id }),
  };
  const blockAction = {
    icon: Ban,
    title: `Block ${handle}`,
    isDanger: true,
    onPress: () => blockUser({ userId: id, handle }),
  };

  return (
    <View className={isInRow ? '-mr-3' : undefined}>
      <OptionsMenu
        label="Reader options"
        buttonLabel={`More options for ${handle}`}
        variant={isInRow ? 'muted' : undefined}
        isLoading={removeMutation.isPending}
        actions={[
          ...(isFollower ? [removeAction] : []),
          reportAction,
          ...(isBlocked ? [] : [blockAction]),
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </View>
  );
}

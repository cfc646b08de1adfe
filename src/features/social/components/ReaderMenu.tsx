import type { PublicProfile, ReportTarget } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { OptionsMenu } from '@/components/OptionsMenu';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useBlockUser } from '@/features/blocking/hooks/useBlockUser';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';

interface ReaderMenuProps extends Pick<ComponentProps<typeof OptionsMenu>, 'variant'> {
  profile: PublicProfile;
}

export function ReaderMenu({ profile: { id, handle }, variant }: ReaderMenuProps): ReactElement {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const blockUser = useBlockUser();
  const isBlocked = useBlockedUserIds().has(id);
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
    <>
      <OptionsMenu
        label="Reader options"
        buttonLabel={`More options for ${handle}`}
        variant={variant}
        actions={isBlocked ? [reportAction] : [reportAction, blockAction]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

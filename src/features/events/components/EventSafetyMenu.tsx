import type { Event, ReportTarget } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { OptionsMenu } from '@/components/OptionsMenu';
import { useBlockUser } from '@/features/blocking/hooks/useBlockUser';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';

/** Report and Block, for anyone but the host. */
export function EventSafetyMenu({
  event: { id, hostId, hostHandle },
}: {
  event: Event;
}): ReactElement {
  const blockUser = useBlockUser();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);

  const actions = [
    {
      title: 'Report meetup',
      icon: Flag,
      isDanger: false,
      onPress: () => setReportTarget({ type: 'event', id }),
    },
  ];
  if (hostId !== null) {
    actions.push({
      title: `Block ${hostHandle}`,
      icon: Ban,
      isDanger: true,
      onPress: () => blockUser({ userId: hostId, handle: hostHandle }),
    });
  }

  return (
    <>
      <OptionsMenu label="Meetup options" actions={actions} />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}

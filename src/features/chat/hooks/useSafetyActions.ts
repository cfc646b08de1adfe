import type { Message } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { useBlockUser } from '@/features/blocking/hooks/useBlockUser';
import { useSession } from '@/lib/session/useSession';

import type { SheetActionItem } from '../components/SheetActionList';

/** Returns the Report and Block rows for a message or its author. */
export function useSafetyActions(
  { authorId, authorHandle }: Message,
  onReport: () => void,
): SheetActionItem[] {
  const isOwn = authorId === useSession().uid;
  const blockUser = useBlockUser();
  return [
    {
      isVisible: !isOwn,
      icon: Flag,
      title: 'Report',
      subtitle: 'A moderator will review it',
      runAction: onReport,
    },
    {
      isVisible: !isOwn && authorId !== null,
      icon: Ban,
      title: `Block ${authorHandle}`,
      subtitle: 'Hides their messages and meetups',
      isDanger: true,
      runAction: () => authorId !== null && blockUser({ userId: authorId, handle: authorHandle }),
    },
  ];
}

import { type Club, findClubMember, setClubSharingContract } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useSession } from '@/lib/session/useSession';

import { useClubMutation } from '../hooks/useClubMutation';

export function ProgressSharingRow({ club }: { club: Club }): ReactElement {
  const { uid } = useSession();
  const entry = useListEntry(club.currentBook?.id ?? null);
  const { mutate, isPending, variables } = useClubMutation(setClubSharingContract);
  const isSharing = findClubMember(club, uid)?.sharesProgress ?? false;

  return (
    <SwitchRow
      title="Share my progress"
      subtitle={
        entry?.isPrivate
          ? 'This book is private on your list, so it isn’t shared.'
          : 'Only in the club’s book, and nothing else of your list.'
      }
      value={isPending ? variables.sharesProgress === true : isSharing}
      disabled={isPending}
      onValueChange={(sharesProgress) => mutate({ clubId: club.id, sharesProgress })}
    />
  );
}

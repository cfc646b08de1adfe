import { type Club, type ClubMember, setClubSharingContract } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useSession } from '@/lib/session/useSession';

import { useReadingMutation } from '../hooks/useReadingMutation';

export function ProgressSharingRow({
  club,
  members,
}: {
  club: Club;
  members: ClubMember[];
}): ReactElement {
  const { uid } = useSession();
  const entry = useListEntry(club.currentBook?.id ?? null);
  const { mutate, isPending, variables } = useReadingMutation(setClubSharingContract);
  const isSharing = members.find(({ userId }) => userId === uid)?.sharesProgress ?? false;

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

import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { RowSkeletons } from '@/components/RowSkeletons';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';

/** A club's screen while it loads, and for a reader who is not in the club. */
export function ClubUnavailable({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <ScrollScreen header={<StackHeader />}>
      {isLoading ? (
        <RowSkeletons leading="avatar" />
      ) : (
        <NotFoundState
          title="This club was not found."
          message="It may have been deleted, or you may no longer be in it."
        />
      )}
    </ScrollScreen>
  );
}

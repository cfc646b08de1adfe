import { type CodeSubmission, isSuspended } from '@inkgrove/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatCount } from '@/lib/formatNumbers';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

import { useMergeAccount } from '../hooks/useMergeAccount';
import { AuthHeading } from './AuthHeading';
import { SubmitSection } from './SubmitSection';

interface AccountConflictProps {
  /** The handle of the account that already has the address. */
  handle: string;
  submission: CodeSubmission;
  onChangeEmail: () => void;
}

export function AccountConflict({
  handle,
  submission,
  onChangeEmail,
}: AccountConflictProps): ReactElement {
  const { outbox } = useSession();
  const user = useCurrentUser();
  const now = useNow();
  // The server copies only what it has, and the change of account wipes the outbox.
  const hasPendingOperations = useStore(outbox.store, ({ operations }) =>
    operations.some(({ failureReason }) => failureReason === null),
  );
  const merge = useMergeAccount();

  return (
    <>
      <AuthHeading title="You already have an account">
        This address belongs to <Text weight="semibold">{handle}</Text>. Sign in to it, or keep{' '}
        {user.handle} by linking another address.
      </AuthHeading>
      <ListGroup title="If you sign in">
        <ListRow
          icon={Check}
          title="Comes with you"
          subtitle="Your list and the readers you blocked. A book on both lists stays as it is in that account."
        />
        <ListRow
          leading={<IconTile icon={X} color="warning" />}
          title="Stays behind for good"
          subtitle={`Your ${formatCount(user.stars, 'star')}, rooms, messages and settings. Your meetup seats are given up.`}
        />
      </ListGroup>
      {isSuspended(user, now) && (
        <Notice tone="warning" message="Your suspension carries over to that account." />
      )}
      {hasPendingOperations && <Notice message="Sending your latest changes first…" />}
      <SubmitSection
        label="Sign in and copy my list"
        errorMessage={merge.isError ? getErrorMessage(merge.error) : undefined}
        isSubmitting={merge.isPending || merge.isSuccess}
        disabled={hasPendingOperations}
        onSubmit={() => merge.mutate(submission)}
      />
      <Button
        label="Use another address"
        variant="secondary"
        disabled={merge.isPending}
        onPress={onChangeEmail}
        className="-mt-1.5"
      />
    </>
  );
}

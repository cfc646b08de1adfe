import {
  type AccountConflictResponse,
  type CodeSubmission,
  isSuspended,
  isWiderVisibility,
  type ListVisibility,
  MAX_JOINED_ROOMS,
} from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatCount } from '@/lib/formatNumbers';
import { getErrorReason } from '@/lib/getErrorReason';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services/useServices';

import { requestCode } from '../api';
import { useMergeAccount } from '../hooks/useMergeAccount';
import { AuthHeading } from './AuthHeading';
import { SubmitSection } from './SubmitSection';

const AUDIENCE_DESCRIPTIONS: Record<ListVisibility, string> = {
  public: 'Off. Every reader will see them, with your reviews.',
  followers: 'Off. That account’s followers will see them, with your reviews.',
  private: 'Off. That account’s whole list is private for now.',
};

interface AccountConflictProps {
  /** The account that already has the address. */
  account: AccountConflictResponse;
  submission: CodeSubmission;
  onCodeSent: () => void;
  onChangeEmail: () => void;
}

export function AccountConflict({
  account,
  submission,
  onCodeSent,
  onChangeEmail,
}: AccountConflictProps): ReactElement {
  const services = useServices();
  const { outbox } = useSession();
  const user = useCurrentUser();
  const now = useNow();
  const [shouldKeepBooksPrivate, setShouldKeepBooksPrivate] = useState(
    isWiderVisibility(account.listVisibility, user.listVisibility),
  );
  // The server copies only what it has, and the change of account wipes the outbox.
  const operations = useStore(outbox.store, (state) => state.operations);
  const failedCount = operations.filter(({ failureReason }) => failureReason !== null).length;
  const hasPendingOperations = operations.length > failedCount;
  const merge = useMergeAccount();
  const resend = useMutation({
    mutationFn: () => requestCode(services, submission.email),
    onSuccess: onCodeSent,
  });
  const needsNewCode = merge.isError && getErrorReason(merge.error).startsWith('code_');

  return (
    <>
      <AuthHeading title="You already have an account">
        This address belongs to <Text weight="semibold">{account.handle}</Text>. Sign in to it, or
        keep {user.handle} by linking another address.
      </AuthHeading>
      <ListGroup title="If you sign in">
        <ListRow
          icon={Check}
          title="Comes with you"
          subtitle={`Your list, journal, blocks, meetups and rooms (up to ${MAX_JOINED_ROOMS}). Your messages will show as ${account.handle}.`}
        />
        <ListRow
          leading={<IconTile icon={X} color="warning" />}
          title="Stays behind for good"
          subtitle={
            user.stars > 0
              ? `Your settings and ${formatCount(user.stars, 'star')}.`
              : 'Your settings.'
          }
        />
        <SwitchRow
          icon={Lock}
          title="Keep these books private"
          subtitle={
            shouldKeepBooksPrivate
              ? 'On. Only you see them, until you share one.'
              : AUDIENCE_DESCRIPTIONS[account.listVisibility]
          }
          value={shouldKeepBooksPrivate}
          disabled={merge.isPending}
          onValueChange={setShouldKeepBooksPrivate}
        />
      </ListGroup>
      {isSuspended(user, now) && (
        <Notice tone="warning" message="Your suspension carries over to that account." />
      )}
      {failedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(failedCount, 'change')} that couldn’t be sent will be lost. Go back to try again first.`}
        />
      )}
      {hasPendingOperations && <Notice message="Sending your latest changes first…" />}
      {needsNewCode && !resend.isError && (
        <Notice tone="warning" message="Your code has expired. Get a new one to sign in." />
      )}
      {needsNewCode ? (
        <SubmitSection
          label="Send a new code"
          errorMessage={resend.isError ? getErrorMessage(resend.error) : undefined}
          isSubmitting={resend.isPending}
          onSubmit={() => resend.mutate()}
        />
      ) : (
        <SubmitSection
          label="Sign in and copy my list"
          errorMessage={merge.isError ? getErrorMessage(merge.error) : undefined}
          isSubmitting={merge.isPending || merge.isSuccess}
          disabled={hasPendingOperations}
          onSubmit={() => merge.mutate({ ...submission, shouldKeepBooksPrivate })}
        />
      )}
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

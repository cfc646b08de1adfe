import { DAY_MS, MAX_POLL_DAYS, startClubPollContract } from '@inkgrove/domain';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { createId } from '@/lib/createId';
import { getErrorMessage } from '@/lib/errorMessages';
import { useNow } from '@/lib/useNow';

import { useClubMutation } from '../hooks/useClubMutation';

const DEFAULT_DAY_COUNT = 5;
const DEFAULT_CLOSING_TIME = { hours: 20, minutes: 0, seconds: 0, milliseconds: 0 };

export function StartPollSheet({
  clubId,
  onClose,
}: {
  clubId: string;
  onClose: () => void;
}): ReactElement {
  const now = useNow();
  const [pollId] = useState(createId);
  const [closingDate, setClosingDate] = useState(() =>
    set(addDays(now, DEFAULT_DAY_COUNT), DEFAULT_CLOSING_TIME),
  );
  const { mutate, isPending, error } = useClubMutation(startClubPollContract, {
    hasInlineError: true,
  });

  return (
    <FormSheet
      title="Vote on the next book"
      subtitle="Members suggest books and vote for as many as they like. You break a tie."
      submitLabel="Start the vote"
      formState={{ isDirty: false, isSubmitting: isPending }}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onSubmit={() =>
        mutate({ clubId, pollId, closesAt: closingDate.getTime() }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <DateField
        label="Closes"
        mode="datetime"
        value={closingDate}
        minimumDate={new Date(now)}
        maximumDate={new Date(now + MAX_POLL_DAYS * DAY_MS)}
        onChange={setClosingDate}
      />
    </FormSheet>
  );
}

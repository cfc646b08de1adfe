import { formatLocalDate, proposeMilestones, setClubScheduleContract } from '@inkgrove/domain';
import { addWeeks } from 'date-fns/addWeeks';
import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { getErrorMessage } from '@/lib/errorMessages';
import { useNow } from '@/lib/useNow';

import { useClubMutation } from '../hooks/useClubMutation';

interface PlanScheduleSheetProps {
  clubId: string;
  bookId: string;
  hasSchedule: boolean;
  onClose: () => void;
}

const DEFAULT_WEEK_COUNT = 4;

export function PlanScheduleSheet({
  clubId,
  bookId,
  hasSchedule,
  onClose,
}: PlanScheduleSheetProps): ReactElement {
  const now = useNow();
  const [endDate, setEndDate] = useState(() => addWeeks(now, DEFAULT_WEEK_COUNT));
  const { mutate, isPending, error } = useClubMutation(setClubScheduleContract, {
    hasInlineError: true,
  });
  const milestones = proposeMilestones(formatLocalDate(now), formatLocalDate(endDate));

  return (
    <FormSheet
      title="Plan the schedule"
      subtitle={
        hasSchedule
          ? 'This replaces every milestone, with its name and question.'
          : 'You can rename and move each milestone afterwards.'
      }
      submitLabel={hasSchedule ? 'Replace schedule' : 'Create schedule'}
      formState={{ isDirty: false, isSubmitting: isPending }}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onSubmit={() => mutate({ clubId, bookId, milestones }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DateField
        label="Finish by"
        mode="date"
        value={endDate}
        minimumDate={new Date(now)}
        hint={
          milestones.length === 1
            ? 'One milestone, at the end of the book.'
            : `${milestones.length} milestones of about ${Math.round(100 / milestones.length)}% each.`
        }
        onChange={setEndDate}
      />
    </FormSheet>
  );
}

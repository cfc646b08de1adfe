import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatLocalDate,
  MAX_MILESTONE_QUESTION_LENGTH,
  type Milestone,
  milestoneInputSchema,
  parseLocalDate,
  scheduleInputSchema,
  setClubScheduleContract,
} from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { getErrorMessage } from '@/lib/errorMessages';

import { formatPosition } from '../describeSchedule';
import { useClubMutation } from '../hooks/useClubMutation';

interface MilestoneSheetProps {
  clubId: string;
  bookId: string;
  milestones: Milestone[];
  /** It is added if `milestones` lacks its id. */
  milestone: Milestone;
  /** The length of the owner's edition. */
  totalPages: number | null;
  onClose: () => void;
}

const formSchema = milestoneInputSchema.extend({
  percent: z.string().transform(Number).pipe(milestoneInputSchema.shape.percent),
});

export function MilestoneSheet({
  clubId,
  bookId,
  milestones,
  milestone,
  totalPages,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm<
    z.input<typeof formSchema>,
    unknown,
    Milestone
  >({
    resolver: zodResolver(formSchema),
    defaultValues: { ...milestone, percent: String(milestone.percent) },
  });
  const { field: dateField } = useController({ control, name: 'dueDate' });
  const { field: percentField } = useController({ control, name: 'percent' });
  const [orderError, setOrderError] = useState<string>();
  const { mutate, isPending, error } = useClubMutation(setClubScheduleContract, {
    hasInlineError: true,
  });
  const otherMilestones = milestones.filter(({ id }) => id !== milestone.id);
  const isNew = otherMilestones.length === milestones.length;
  const percent = formSchema.shape.percent.safeParse(percentField.value).data;

  function saveSchedule(nextMilestones: Milestone[]): void {
    const result = scheduleInputSchema.safeParse(nextMilestones);
    setOrderError(result.error?.issues[0]?.message);
    if (result.success) mutate({ clubId, bookId, milestones: result.data }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={isNew ? 'New milestone' : 'Edit milestone'}
      submitLabel="Save milestone"
      formState={{ isDirty: formState.isDirty, isSubmitting: isPending }}
      errorMessage={orderError ?? (error ? getErrorMessage(error) : undefined)}
      onSubmit={handleSubmit((values) => saveSchedule([...otherMilestones, values]))}
      onClose={onClose}
    >
      <View className="gap-3">
        <FormTextField control={control} name="name" label="Name" placeholder="Chapters 1–5" />
        <FormTextField
          control={control}
          name="percent"
          label="Read up to (%)"
          hint={
            percent && totalPages
              ? `That’s ${formatPosition(percent, totalPages)} in your edition.`
              : undefined
          }
          keyboardType="number-pad"
        />
        <DateField
          label="By"
          mode="date"
          value={parseLocalDate(dateField.value)}
          onChange={(date) => dateField.onChange(formatLocalDate(date))}
        />
        <FormTextField
          control={control}
          name="question"
          label="Pinned question (optional)"
          hint="Members see it when they get there."
          characterLimit={MAX_MILESTONE_QUESTION_LENGTH}
          multiline
        />
        {!isNew && (
          <Button
            label="Remove milestone"
            variant="dangerText"
            size="medium"
            disabled={isPending}
            onPress={() => saveSchedule(otherMilestones)}
          />
        )}
      </View>
    </FormSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ListVisibility, reviewFormSchema } from '@inkgrove/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { type EntrySheetProps, useEntrySheetSave } from '../hooks/useEntrySheetSave';
import { NextInSeries } from './NextInSeries';
import { RatingInput } from './RatingInput';

const AUDIENCE_HINTS: Record<ListVisibility, string> = {
  public: 'Any reader can see your rating and review.',
  followers: 'Your followers can see your rating and review.',
  private: 'Only you can see this until you share your list.',
};

export function ReviewSheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const user = useCurrentUser();
  const isSuspended = useSuspensionEnd() !== null;
  const saveChanges = useEntrySheetSave({ entry, onClose });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: {
      rating: entry.rating,
      review: entry.review ?? '',
      hasSpoilers: entry.hasSpoilers,
    },
  });

  if (isSuspended) {
    return (
      <Sheet
        isOpen
        title="Rate and review"
        footer={<Button label="Close" variant="secondary" onPress={onClose} />}
        onClose={onClose}
      >
        <SuspensionNotice activity="rate or review books" />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={`How was ${entry.book.title}?`}
      submitLabel="Save review"
      closeLabel={formState.isDirty ? undefined : 'Not now'}
      formState={formState}
      onSubmit={handleSubmit(saveChanges)}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="rating"
        render={({ field }) => <RatingInput value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="review"
        label="Review (optional)"
        placeholder="What stayed with you?"
        hint={
          entry.isPrivate
            ? 'This book is private, so only you can see this.'
            : AUDIENCE_HINTS[user.isAnonymous ? 'private' : user.listVisibility]
        }
        multiline
      />
      <Controller
        control={control}
        name="hasSpoilers"
        render={({ field }) => (
          <SwitchRow
            icon={EyeOff}
            title="Contains spoilers"
            subtitle="Covered until a reader asks to see it"
            className="mt-2"
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      <NextInSeries entry={entry} className="mt-2 bg-background" />
    </FormSheet>
  );
}

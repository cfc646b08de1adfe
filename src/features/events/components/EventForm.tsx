import {
  type Book,
  createEventContract,
  type Event,
  type EventInput,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  updateEventContract,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/navigateBack';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { createId } from '@/lib/createId';
import { getDetailPath } from '@/lib/detailPaths';

import { useEventForm } from '../hooks/useEventForm';
import { useEventMutation } from '../hooks/useEventMutation';
import { EventCapacityField } from './EventCapacityField';
import { EventFormFooter } from './EventFormFooter';
import { EventLocationFields } from './EventLocationFields';
import { EventOccurrenceField } from './EventOccurrenceField';
import { EventTimeFields } from './EventTimeFields';
import { EventTopicFields } from './EventTopicFields';

interface EventFormProps {
  /** Read on the first render only. */
  initialValues: EventInput;
  initialBook: Book | null;
  /** The event to update, or null to create one. */
  storedEvent: Event | null;
  /** The event that "Schedule next" repeats. */
  previousEvent?: Event;
}

const CREATE_VARIANT = {
  title: 'New meetup',
  submitLabel: 'Create meetup',
  successMessage: 'Meetup created',
  contract: createEventContract,
};
const UPDATE_VARIANT = {
  title: 'Edit meetup',
  submitLabel: 'Save changes',
  successMessage: 'Changes saved',
  contract: updateEventContract,
};

export function EventForm({
  initialValues,
  initialBook,
  storedEvent,
  previousEvent,
}: EventFormProps): ReactElement {
  const { title, submitLabel, successMessage, contract } = storedEvent
    ? UPDATE_VARIANT
    : CREATE_VARIANT;
  // One id for the life of the form, so that a retried submit creates one event.
  const [eventId] = useState(() => storedEvent?.id ?? createId());
  const form = useEventForm(initialValues, storedEvent);
  const { isDirty, isSubmitted, errors } = form.formState;
  const { allowNavigation } = useDiscardConfirmation(isDirty);
  const saveMutation = useEventMutation(contract, { successMessage, hasInlineError: true });

  function closeForm(): void {
    allowNavigation();
    if (storedEvent) {
      navigateBack();
    } else {
      router.replace(getDetailPath('meetup', eventId));
    }
  }

  function submitForm(): void {
    void form.handleSubmit((input) =>
      saveMutation.mutate({ eventId, input }, { onSuccess: closeForm }),
    )();
  }

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <EventFormFooter
          submitLabel={submitLabel}
          hasFieldErrors={isSubmitted && Object.keys(errors).length > 0}
          saveError={saveMutation.error}
          isSaving={saveMutation.isPending}
          onSubmit={submitForm}
        />
      }
    >
      {previousEvent && <EventOccurrenceField form={form} previousEvent={previousEvent} />}
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What’s the meetup called?"
        characterLimit={MAX_EVENT_TITLE_LENGTH}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="How far to read, and how to find you"
        characterLimit={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
      />
      <EventLocationFields form={form} />
      <EventTimeFields form={form} />
      <EventCapacityField form={form} />
      <EventTopicFields form={form} initialBook={initialBook} />
    </ScrollScreen>
  );
}

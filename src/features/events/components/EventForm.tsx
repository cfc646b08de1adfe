import {
  type Book,
  createEventContract,
  type Event,
  type EventInput,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  type SaveEventRequest,
  updateEventContract,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { chooseAction } from '@/components/dialogs';
import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { createId } from '@/lib/createId';
import { getDetailPath } from '@/lib/detailPaths';

import { useEventForm } from '../hooks/useEventForm';
import { useEventMutation } from '../hooks/useEventMutation';
import { useRequestReminderPermission } from '../hooks/useEventReminders';
import { EventCapacityField } from './EventCapacityField';
import { EventFormFooter } from './EventFormFooter';
import { EventLocationFields } from './EventLocationFields';
import { EventOccurrenceField } from './EventOccurrenceField';
import { EventRecurrenceField } from './EventRecurrenceField';
import { EventTimeFields } from './EventTimeFields';
import { EventTopicFields } from './EventTopicFields';

interface EventFormProps {
  /** Read on the first render only. */
  initialValues: EventInput;
  initialBook: Book | null;
  /** The event to update, or null to create one. */
  storedEvent: Event | null;
  /** Null for a public event. */
  clubId: string | null;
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

/** Resolves to whether an edit of a repeating event is for its one date, or to null on Cancel. */
function askIsThisDateOnly(): Promise<boolean | null> {
  return chooseAction({
    title: 'Which dates change?',
    icon: Repeat,
    actions: [
      { value: true, label: 'Only this date' },
      { value: false, label: 'This and later dates', variant: 'secondary' },
    ],
  });
}

export function EventForm({
  initialValues,
  initialBook,
  storedEvent,
  clubId,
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
  const saveMutation = useEventMutation<SaveEventRequest>(contract, {
    successMessage,
    hasInlineError: true,
  });
  const requestReminderPermission = useRequestReminderPermission();

  function closeForm(): void {
    allowNavigation();
    if (storedEvent) {
      navigateBack();
    } else {
      requestReminderPermission();
      router.replace(getDetailPath('meetup', eventId));
    }
  }

  async function saveEvent(input: EventInput): Promise<void> {
    // A new pattern always applies to the later dates.
    const keepsPattern = storedEvent?.series?.recurrence === input.recurrence;
    const isThisDateOnly = keepsPattern ? await askIsThisDateOnly() : false;
    if (isThisDateOnly !== null) {
      saveMutation.mutate({ eventId, input, clubId, isThisDateOnly }, { onSuccess: closeForm });
    }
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
          onSubmit={() => void form.handleSubmit(saveEvent)()}
        />
      }
    >
      {clubId !== null && (
        <Notice icon={Lock} message="Only your club’s members can see this meetup." />
      )}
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
        placeholder="How far to read, and what to expect"
        characterLimit={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
      />
      <EventLocationFields form={form} />
      <EventTimeFields form={form} />
      <EventRecurrenceField form={form} />
      <EventCapacityField form={form} />
      <EventTopicFields form={form} initialBook={initialBook} />
    </ScrollScreen>
  );
}

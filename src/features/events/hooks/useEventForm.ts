import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Event,
  eventFormSchema,
  type EventInput,
  type EventTimes,
  findEventViolations,
} from '@inkgrove/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

export interface EventFieldsProps {
  form: UseFormReturn<EventInput>;
}

export function setEventTimes(form: UseFormReturn<EventInput>, times: EventTimes): void {
  form.setValue('startsAt', times.startsAt, { shouldDirty: true });
  form.setValue('endsAt', times.endsAt, { shouldDirty: true });
  void form.trigger(['startsAt', 'endsAt']);
}

/** Validates as the callables do. `storedEvent` is null for a new event. */
export function useEventForm(
  defaultValues: EventInput,
  storedEvent: Event | null,
): UseFormReturn<EventInput> {
  const { clock } = useSession();
  const schema = eventFormSchema.superRefine((input, context) => {
    for (const { field, reason } of findEventViolations(input, storedEvent, clock.getTime())) {
      context.addIssue({ code: 'custom', path: [field], message: ERROR_MESSAGES[reason] });
    }
  });
  return useForm<EventInput>({ defaultValues, mode: 'onTouched', resolver: zodResolver(schema) });
}

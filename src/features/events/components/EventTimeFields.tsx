import { type EventTimes, getEventTimeZone } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { useNow } from '@/lib/useNow';

import { formatTimeZoneLabel } from '../formatEventTimes';
import type { EventFieldsProps } from '../hooks/useEventForm';

export function EventTimeFields({ form }: EventFieldsProps): ReactElement {
  const { control } = form;
  const now = useNow();
  const { errors } = useFormState({ control });
  const [startsAt, endsAt, mode, place, hostTimeZone] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'mode', 'place', 'timeZone'],
  });
  const timeZone = getEventTimeZone({ mode, place, timeZone: hostTimeZone });
  const timeZoneLabel = formatTimeZoneLabel({ mode, startsAt, endsAt, timeZone });

  function setTimes(times: EventTimes): void {
    form.setValue('startsAt', times.startsAt, { shouldDirty: true });
    form.setValue('endsAt', times.endsAt, { shouldDirty: true });
    void form.trigger(['startsAt', 'endsAt']);
  }

  return (
    <>
      <DateField
        label="Starts"
        mode="datetime"
        value={new Date(startsAt)}
        minimumDate={new Date(Math.min(now, startsAt))}
        timeZone={timeZone}
        hint={timeZoneLabel === null ? undefined : `Times are the venue’s: ${timeZoneLabel}.`}
        error={errors.startsAt?.message}
        onChange={(date) =>
          setTimes({ startsAt: date.getTime(), endsAt: date.getTime() + endsAt - startsAt })
        }
      />
      <DateField
        label="Ends"
        mode="datetime"
        value={new Date(endsAt)}
        minimumDate={new Date(Math.min(startsAt, endsAt))}
        timeZone={timeZone}
        error={errors.endsAt?.message}
        onChange={(date) => setTimes({ startsAt, endsAt: date.getTime() })}
      />
    </>
  );
}

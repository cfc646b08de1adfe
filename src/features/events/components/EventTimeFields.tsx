import { getEventTimeZone } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { formatTimeZoneLabel, isVenueTimeUnknown, type TimedEvent } from '@/lib/formatEventTimes';
import { useNow } from '@/lib/useNow';

import { type EventFieldsProps, setEventTimes } from '../hooks/useEventForm';

function describeTimeZone(event: TimedEvent): string | undefined {
  if (isVenueTimeUnknown(event)) {
    return 'Times are yours: this phone doesn’t know the venue’s time zone.';
  }
  const timeZoneLabel = formatTimeZoneLabel(event);
  return timeZoneLabel === null ? undefined : `Times are the venue’s: ${timeZoneLabel}.`;
}

export function EventTimeFields({ form }: EventFieldsProps): ReactElement {
  const { control } = form;
  const now = useNow();
  const { errors } = useFormState({ control });
  const [startsAt, endsAt, mode, place, hostTimeZone] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'mode', 'place', 'timeZone'],
  });
  const timeZone = getEventTimeZone({ mode, place, timeZone: hostTimeZone });
  const hint = describeTimeZone({ mode, startsAt, endsAt, timeZone });
  // An error replaces the hint, but a start can be past only in the venue's time zone.
  const startError = errors.startsAt && [errors.startsAt.message, hint].filter(Boolean).join(' ');

  return (
    <>
      <DateField
        label="Starts"
        mode="datetime"
        value={new Date(startsAt)}
        minimumDate={new Date(Math.min(now, startsAt))}
        timeZone={timeZone}
        hint={hint}
        error={startError}
        onChange={(date) =>
          setEventTimes(form, {
            startsAt: date.getTime(),
            endsAt: date.getTime() + endsAt - startsAt,
          })
        }
      />
      <DateField
        label="Ends"
        mode="datetime"
        value={new Date(endsAt)}
        minimumDate={new Date(Math.min(startsAt, endsAt))}
        timeZone={timeZone}
        error={errors.endsAt?.message}
        onChange={(date) => setEventTimes(form, { startsAt, endsAt: date.getTime() })}
      />
    </>
  );
}

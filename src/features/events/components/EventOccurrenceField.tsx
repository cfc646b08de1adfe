import { type Event, listNextOccurrences } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { toDisplayDate } from '@/lib/formatEventTimes';
import { useNow } from '@/lib/useNow';

import { type EventFieldsProps, setEventTimes } from '../hooks/useEventForm';

const LABEL = 'When is the next one?';

/** Offers the dates on which a weekly, fortnightly or monthly series would continue. */
export function EventOccurrenceField({
  form,
  previousEvent,
}: EventFieldsProps & { previousEvent: Event }): ReactElement {
  const now = useNow();
  const startsAt = useWatch({ control: form.control, name: 'startsAt' });

  return (
    <Field label={LABEL} hint="Or choose any other date below.">
      <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-2">
        {listNextOccurrences(previousEvent, now).map((times) => (
          <Chip
            key={times.startsAt}
            label={format(toDisplayDate(previousEvent, times.startsAt), 'EEE d MMM')}
            isSelected={times.startsAt === startsAt}
            onPress={() => setEventTimes(form, times)}
          />
        ))}
      </View>
    </Field>
  );
}

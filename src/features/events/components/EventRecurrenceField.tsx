import { describeRecurrence, getEventTimeZone, RECURRENCES } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';

import type { EventFieldsProps } from '../hooks/useEventForm';

const LABEL = 'Repeat';
const RECURRENCE_LABELS = { weekly: 'Weekly', fortnightly: 'Fortnightly', monthly: 'Monthly' };

export function EventRecurrenceField({ form: { control } }: EventFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'recurrence' });
  const [startsAt, mode, place, hostTimeZone] = useWatch({
    control,
    name: ['startsAt', 'mode', 'place', 'timeZone'],
  });
  const timeZone = getEventTimeZone({ mode, place, timeZone: hostTimeZone });
  const hint =
    field.value === null
      ? undefined
      : `${describeRecurrence(field.value, startsAt, timeZone)}. Each date opens when the one before it ends.`;

  return (
    <Field label={LABEL} hint={hint}>
      <View role="radiogroup" aria-label={LABEL} className="flex-row flex-wrap gap-2">
        {[null, ...RECURRENCES].map((recurrence) => (
          <Chip
            key={recurrence}
            label={recurrence === null ? 'Once' : RECURRENCE_LABELS[recurrence]}
            isSelected={recurrence === field.value}
            onPress={() => field.onChange(recurrence)}
          />
        ))}
      </View>
    </Field>
  );
}

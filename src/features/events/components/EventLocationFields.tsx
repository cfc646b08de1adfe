import {
  EVENT_MODES,
  fromWallClock,
  getEventTimeZone,
  MAX_EVENT_DIRECTIONS_LENGTH,
  type MeetingPlace,
  toWallClock,
} from '@inkgrove/domain';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectField } from '@/components/SelectField';
import { PlacePicker } from '@/features/venues/components/PlacePicker';
import { describeVenue } from '@/features/venues/venueTypes';

import { DIRECTIONS_LABELS, EVENT_MODE_LABELS } from '../eventModeLabels';
import { useEarlierPlaces } from '../hooks/useEarlierPlaces';
import type { EventFieldsProps } from '../hooks/useEventForm';

const MODE_OPTIONS = EVENT_MODES.map((mode) => ({ value: mode, label: EVENT_MODE_LABELS[mode] }));

const DIRECTIONS_PLACEHOLDERS = {
  in_person: 'First floor, the long table by the window',
  online: 'A passcode, or anything else that guests need',
};

/** The mode, the place or the link, and the directions. */
export function EventLocationFields({ form }: EventFieldsProps): ReactElement {
  const { control } = form;
  const { field: modeField } = useController({ control, name: 'mode' });
  const { field: placeField, fieldState: placeState } = useController({ control, name: 'place' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const earlierPlaces = useEarlierPlaces(isPickerVisible);

  /** Keeps the times on the form as they read: 19:30 stays 19:30 at the new venue. */
  function preserveWallClock(place: MeetingPlace): void {
    const values = form.getValues();
    const previousTimeZone = getEventTimeZone(values);
    for (const name of ['startsAt', 'endsAt'] as const) {
      form.setValue(
        name,
        fromWallClock(toWallClock(values[name], previousTimeZone), place.timeZone),
      );
    }
  }

  function selectPlace(place: MeetingPlace): void {
    preserveWallClock(place);
    placeField.onChange(place);
    setIsPickerVisible(false);
  }

  return (
    <>
      <Field label="Where">
        <SegmentedControl
          label="Where"
          options={MODE_OPTIONS}
          value={modeField.value}
          onChange={(mode) => {
            modeField.onChange(mode);
            form.clearErrors(['place', 'onlineUrl']);
          }}
        />
      </Field>
      {modeField.value === 'online' ? (
        <FormTextField
          control={control}
          name="onlineUrl"
          label="Online link"
          icon={Link}
          placeholder="https://"
          hint="Only readers who join can see it."
          keyboardType="url"
          textContentType="URL"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      ) : (
        <SelectField
          label="Place"
          icon={MapPin}
          value={placeField.value?.name ?? null}
          placeholder="Pick place"
          hint={
            placeField.value
              ? describeVenue(placeField.value)
              : 'A public venue, such as a library or a café.'
          }
          error={placeState.error?.message}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <FormTextField
        control={control}
        name="directions"
        label={`${DIRECTIONS_LABELS[modeField.value]} (optional)`}
        placeholder={DIRECTIONS_PLACEHOLDERS[modeField.value]}
        hint="Only readers who join see this."
        characterLimit={MAX_EVENT_DIRECTIONS_LENGTH}
        multiline
      />
      {isPickerVisible && (
        <PlacePicker
          initialPlace={placeField.value}
          earlierPlaces={earlierPlaces}
          onConfirm={selectPlace}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

import { getMaxZoom, type UnlistedVenueInput, type Venue } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { CheckboxRow } from '@/components/CheckboxRow';
import { FormTextField } from '@/components/FormTextField';
import { IconText } from '@/components/IconText';
import { useAnnouncement } from '@/components/useAnnouncement';

import areas from '../../../../assets/map/areas.json';
import { MIN_CITY_ZOOM } from '../layOutMapLabels';

interface UnlistedVenueFieldsProps {
  control: Control<UnlistedVenueInput>;
  venue: Venue;
}

export function UnlistedVenueFields({ control, venue }: UnlistedVenueFieldsProps): ReactElement {
  const {
    field: { value: isConfirmedPublic, onChange },
    fieldState: { error },
  } = useController({ control, name: 'isConfirmedPublic' });
  useAnnouncement(error?.message);
  const advice =
    getMaxZoom(areas, venue) >= MIN_CITY_ZOOM
      ? 'Tap the map to move the pin'
      : 'The pin is only rough here, so add directions to your description';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name of the place"
        placeholder="A café, library or park"
        hint={`${venue.area} · ${advice}`}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        className="pt-2"
      />
      <CheckboxRow
        title="This is a public place"
        subtitle="Open to everyone, not a home"
        className="px-1"
        isChecked={isConfirmedPublic}
        onChange={onChange}
      />
      {error && (
        <IconText role="alert" icon={CircleAlert} color="danger" className="px-1 pb-2">
          {error.message}
        </IconText>
      )}
    </>
  );
}

import type { UnlistedVenueInput } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { CheckboxRow } from '@/components/CheckboxRow';
import { FormTextField } from '@/components/FormTextField';
import { IconText } from '@/components/IconText';

interface UnlistedVenueFieldsProps {
  control: Control<UnlistedVenueInput>;
  area: string;
}

export function UnlistedVenueFields({ control, area }: UnlistedVenueFieldsProps): ReactElement {
  const {
    field: { value: isConfirmedPublic, onChange },
    fieldState: { error },
  } = useController({ control, name: 'isConfirmedPublic' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name of the place"
        placeholder="A café, library or park"
        hint={`${area} · Tap the map to move the pin`}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        className="pt-2"
      />
      <CheckboxRow
        title="This is a public place"
        subtitle="Open to everyone, and nobody’s home"
        className="px-1"
        isChecked={isConfirmedPublic}
        onChange={onChange}
      />
      {error && (
        <IconText role="alert" icon={CircleAlert} color="danger" className="px-1">
          {error.message}
        </IconText>
      )}
    </>
  );
}

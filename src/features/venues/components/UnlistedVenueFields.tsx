import type { UnlistedVenueInput } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { FormTextField } from '@/components/FormTextField';
import { IconText } from '@/components/IconText';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { useAnnouncement } from '@/components/useAnnouncement';

import type { PlaceSelectionState } from '../hooks/usePlaceSelection';
import type { ResolvedPin, UnlistedPosition } from '../resolveUnlistedPin';

interface UnlistedVenueFieldsProps {
  control: Control<UnlistedVenueInput>;
  position: UnlistedPosition;
  resolvedPin: ResolvedPin;
  picker: Pick<PlaceSelectionState, 'requestTown' | 'setUnlistedTown' | 'setPositionText'>;
}

const APPROXIMATE_PIN_HINT = 'The pin is approximate, so Directions will search for the name.';
const EXACT_PIN_HINT = 'The pin is exact, so Directions will lead to it.';

export function UnlistedVenueFields({
  control,
  position: { town, positionText },
  resolvedPin: { pin, problem },
  picker,
}: UnlistedVenueFieldsProps): ReactElement {
  const {
    field: { value: isConfirmedPublic, onChange },
    fieldState: { error },
  } = useController({ control, name: 'isConfirmedPublic' });
  useAnnouncement(error?.message);
  const suggestedTown = problem?.suggestedTown;

  return (
    <>
      <ListRow
        icon={MapIcon}
        title={town.name}
        subtitle={town.region}
        trailing={
          <Button
            label="Change"
            aria-label="Change town"
            variant="outline"
            size="small"
            onPress={picker.requestTown}
          />
        }
      />
      <FormTextField
        control={control}
        name="name"
        label="Name of the place"
        placeholder="As it appears on a map"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        className="pt-1"
      />
      <TextField
        label="Exact position (optional)"
        placeholder="Coordinates or a maps link"
        value={positionText}
        onChangeText={picker.setPositionText}
        hint={pin.isApproximate ? APPROXIMATE_PIN_HINT : EXACT_PIN_HINT}
        error={problem?.message}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        className="pt-3"
      />
      {suggestedTown && (
        <Button
          label={`Change the town to ${suggestedTown.name}`}
          variant="secondary"
          size="small"
          className="mt-2 self-start"
          onPress={() => picker.setUnlistedTown(suggestedTown)}
        />
      )}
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

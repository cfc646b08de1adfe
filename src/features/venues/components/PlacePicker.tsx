import { zodResolver } from '@hookform/resolvers/zod';
import { type MeetingPlace, type UnlistedVenueInput, unlistedVenueSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { confirmDiscard } from '@/components/confirmDiscard';
import { ErrorState } from '@/components/ErrorState';
import { FullScreenModal } from '@/components/FullScreenModal';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { useGeoData } from '../hooks/useGeoData';
import { PlacePickerContent } from './PlacePickerContent';

interface OpenPlacePickerProps {
  initialPlace: MeetingPlace | null;
  onConfirm: (place: MeetingPlace) => void;
  onClose: () => void;
}

interface PlacePickerProps extends OpenPlacePickerProps {
  isVisible: boolean;
}

const TITLE = 'Pick a place';

function OpenPlacePicker({ initialPlace, onConfirm, onClose }: OpenPlacePickerProps): ReactElement {
  const { data: geoData, isPending, isError, refetch } = useGeoData();
  const initialName = initialPlace?.type === 'other' ? initialPlace.name : '';
  const form = useForm<UnlistedVenueInput>({
    resolver: zodResolver(unlistedVenueSchema),
    mode: 'onTouched',
    defaultValues: { name: initialName, isConfirmedPublic: initialName !== '' },
  });

  async function requestClose(): Promise<void> {
    if (form.getValues('name').trim() === initialName || (await confirmDiscard())) onClose();
  }

  const header = <StackHeader title={TITLE} onBack={() => void requestClose()} />;

  return (
    <FullScreenModal isOpen label={TITLE} onClose={() => void requestClose()}>
      {geoData ? (
        <PlacePickerContent
          header={header}
          geoData={geoData}
          initialPlace={initialPlace}
          form={form}
          onConfirm={onConfirm}
        />
      ) : (
        <Screen header={header} className="px-5">
          {isPending && <RowSkeletons leading="icon" />}
          {isError && (
            <ErrorState
              message="We couldn’t open the list of places."
              onRetry={() => void refetch()}
            />
          )}
        </Screen>
      )}
    </FullScreenModal>
  );
}

/** A full-screen modal that starts from `initialPlace` each time it opens. */
export function PlacePicker({ isVisible, ...pickerProps }: PlacePickerProps): ReactElement | null {
  return isVisible ? <OpenPlacePicker {...pickerProps} /> : null;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type MeetingPlace, type UnlistedVenueInput, unlistedVenueSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { confirmDiscard } from '@/components/confirmDiscard';
import { FullScreenModal } from '@/components/FullScreenModal';
import { StackHeader } from '@/components/StackHeader';

import { GeoDataScreen } from './GeoDataScreen';
import { PlacePickerContent } from './PlacePickerContent';

interface OpenPlacePickerProps {
  initialPlace: MeetingPlace | null;
  /** The host's earlier venues, offered before anything is searched. */
  earlierPlaces?: readonly MeetingPlace[];
  onConfirm: (place: MeetingPlace) => void;
  onClose: () => void;
}

interface PlacePickerProps extends OpenPlacePickerProps {
  isVisible: boolean;
}

const TITLE = 'Pick a place';

function OpenPlacePicker({ onClose, ...contentProps }: OpenPlacePickerProps): ReactElement {
  const form = useForm<UnlistedVenueInput>({
    resolver: zodResolver(unlistedVenueSchema),
    mode: 'onTouched',
    defaultValues: { name: '', isConfirmedPublic: false },
  });

  async function requestClose(): Promise<void> {
    if (form.getValues('name').trim() === '' || (await confirmDiscard())) onClose();
  }

  const header = <StackHeader title={TITLE} onBack={() => void requestClose()} />;

  return (
    <FullScreenModal isOpen label={TITLE} onClose={() => void requestClose()}>
      <GeoDataScreen header={header}>
        {(geoData) => (
          <PlacePickerContent header={header} geoData={geoData} form={form} {...contentProps} />
        )}
      </GeoDataScreen>
    </FullScreenModal>
  );
}

/** A full-screen modal that starts from `initialPlace` each time it opens. */
export function PlacePicker({ isVisible, ...pickerProps }: PlacePickerProps): ReactElement | null {
  return isVisible ? <OpenPlacePicker {...pickerProps} /> : null;
}

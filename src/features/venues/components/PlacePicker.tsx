import { zodResolver } from '@hookform/resolvers/zod';
import { type MeetingPlace, type UnlistedVenueInput, unlistedVenueSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { confirmDiscard } from '@/components/confirmDiscard';
import { FullScreenModal } from '@/components/FullScreenModal';
import { StackHeader } from '@/components/StackHeader';

import { GeoDataScreen } from './GeoDataScreen';
import { PlacePickerContent } from './PlacePickerContent';

interface PlacePickerProps {
  initialPlace: MeetingPlace | null;
  /** The host's earlier venues, offered before anything is searched. */
  earlierPlaces: readonly MeetingPlace[];
  onConfirm: (place: MeetingPlace) => void;
  onClose: () => void;
}

const TITLE = 'Pick a place';

/** A full-screen modal that is open while it is mounted. */
export function PlacePicker({ onClose, ...contentProps }: PlacePickerProps): ReactElement {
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

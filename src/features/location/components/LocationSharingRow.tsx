import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';

import { useLocationSharing } from '../hooks/useLocationSharing';
import { LocationNotice } from './LocationNotice';

export function LocationSharingRow(): ReactElement {
  const { status, enableSharing, disableSharing } = useLocationSharing();

  return (
    <>
      <SwitchRow
        icon={Navigation}
        title="Location sharing"
        subtitle={status === 'locating' ? 'Finding your area…' : 'Only your area, to about 1 km'}
        value={status === 'on' || status === 'locating'}
        onValueChange={(isOn) => (isOn ? enableSharing() : disableSharing())}
      />
      <LocationNotice className="mb-2" />
    </>
  );
}

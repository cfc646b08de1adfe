import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { getLocationStore } from '../store';

const DENIED_MESSAGE =
  'Nearby is hidden because Inkgrove isn’t allowed to use your location. Allow it in your phone’s settings, then turn on location sharing.';
const UNAVAILABLE_MESSAGE =
  'We couldn’t find your area. Check that location is switched on in your phone’s settings.';

/** Explains why location sharing is off against the user's choice; otherwise renders nothing. */
export function LocationNotice({ className }: { className?: string }): ReactElement | null {
  const { location } = useServices();
  const { position, failure, enableSharing } = useStore(getLocationStore(useSession()));
  if (position !== null || failure === null) return null;

  const openSettings = (): void =>
    runInBackground('openSystemSettings', location.openSystemSettings());
  const retrySharing = (): void => void enableSharing(location);
  const content =
    failure === 'denied'
      ? { message: DENIED_MESSAGE, action: { label: 'Open settings', onPress: openSettings } }
      : { message: UNAVAILABLE_MESSAGE, action: { label: 'Try again', onPress: retrySharing } };
  return <Notice icon={MapPinOff} className={className} {...content} />;
}

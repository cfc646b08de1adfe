import type { Coordinates } from '@inkgrove/domain';

import type { Session } from '@/lib/session/Session';
import { updateUserSettings } from '@/lib/session/userDocument';

/** A null `position` turns sharing off and erases the stored coordinates. */
export function saveSharedPosition(session: Session, position: Coordinates | null): Promise<void> {
  return updateUserSettings(session, {
    locationEnabled: position !== null,
    approxLat: position?.lat ?? null,
    approxLng: position?.lng ?? null,
  });
}

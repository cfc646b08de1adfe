import { type ReactElement, useEffect, useState } from 'react';

import { Portal } from '@/components/overlay/Portal';
import { triggerHaptic } from '@/components/triggerHaptic';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { LevelUpPanel } from './LevelUpPanel';

/** Starts from the cached level, so a level reached while the app was closed shows at start-up. */
export function LevelUpDialog(): ReactElement | null {
  const { level, stars } = useCurrentUser();
  const [acknowledgedLevel, setAcknowledgedLevel] = useState(level);
  const isOpen = level > acknowledgedLevel;

  useAnnouncement(isOpen ? `You reached level ${level}` : null);

  useEffect(() => {
    if (isOpen) {
      triggerHaptic('success');
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  const closeDialog = (): void => setAcknowledgedLevel(level);
  return (
    <Portal onRequestClose={closeDialog}>
      <LevelUpPanel stars={stars} onClose={closeDialog} />
    </Portal>
  );
}

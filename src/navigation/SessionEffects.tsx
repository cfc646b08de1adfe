import type { ReactElement } from 'react';

import { useDeviceRegistration } from '@/features/auth/hooks/useDeviceRegistration';
import { useMilestoneReminders } from '@/features/clubs/hooks/useMilestoneReminders';
import { useEventReminders } from '@/features/events/hooks/useEventReminders';
import { useNotificationBanners } from '@/features/notifications/hooks/useNotificationBanners';
import { LevelUpDialog } from '@/features/profile/components/LevelUpDialog';
import { useStarAwardToasts } from '@/features/profile/hooks/useStarAwardToasts';

/** The toasts, banners and dialogs that can appear on any screen. */
export function SessionEffects(): ReactElement {
  useDeviceRegistration();
  useStarAwardToasts();
  useNotificationBanners();
  useEventReminders(useMilestoneReminders());
  return <LevelUpDialog />;
}

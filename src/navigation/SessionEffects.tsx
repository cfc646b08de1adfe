import type { ReactElement } from 'react';

import { useRejectedBlockToast } from '@/features/blocking/hooks/useRejectedBlockToast';
import { useNotificationBanners } from '@/features/notifications/hooks/useNotificationBanners';
import { LevelUpDialog } from '@/features/profile/components/LevelUpDialog';
import { useStarAwardToasts } from '@/features/profile/hooks/useStarAwardToasts';
import { useRejectedEditToast } from '@/features/reading-list/hooks/useRejectedEditToast';
import { useRejectedMembershipToast } from '@/features/rooms/hooks/useRejectedMembershipToast';

/** The toasts, banners and dialogs that can appear on any screen. */
export function SessionEffects(): ReactElement {
  useStarAwardToasts();
  useNotificationBanners();
  useRejectedBlockToast();
  useRejectedEditToast();
  useRejectedMembershipToast();
  return <LevelUpDialog />;
}

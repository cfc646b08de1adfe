import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { confirmAction } from '@/components/dialogs';
import { formatCount } from '@/lib/formatNumbers';
import type { OperationKind } from '@/lib/outbox/Operation';
import type { Session } from '@/lib/session/Session';

const SUBJECTS_BY_KIND: Partial<Record<OperationKind, string>> = {
  block: 'blocked readers',
  custom_book: 'added books',
  entry_cover: 'book covers',
  journal_change: 'journal',
  list_edit: 'reading list',
  message: 'messages',
  room_membership: 'rooms',
  shared_position: 'location setting',
};

/** Call after `startSessionStores`, whose handlers parse the payloads. Asks again at each start. */
export async function reportUnreadableOperations({ outbox }: Session): Promise<void> {
  const { unreadableOperations } = outbox.store.getState();
  if (unreadableOperations.length === 0) {
    return;
  }
  const subjects = new Set(
    unreadableOperations.map(({ kind }) => (kind && SUBJECTS_BY_KIND[kind]) ?? 'latest changes'),
  );
  const shouldDiscard = await confirmAction({
    icon: TriangleAlert,
    title: `${formatCount(unreadableOperations.length, 'change')} couldn’t be sent`,
    message: `What was saved on this phone is damaged, or needs a newer version of Inkgrove. Check your ${[...subjects].join(' and ')}, and redo anything that’s missing.`,
    isDestructive: true,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep for now',
  });
  if (shouldDiscard) {
    await outbox.discardUnreadableOperations();
  }
}

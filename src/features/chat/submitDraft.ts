import type { Session } from '@/lib/session/Session';

import { EMPTY_DRAFT, getDraftStore, updateDraft } from './stores/draftStore';
import { sendMessage } from './stores/messageQueue';
import { getHasSharedProgressStore } from './stores/spoilerSettingsStore';

/** Moves the room's draft to the outbox. The draft is restored when the outbox cannot store it. */
export async function submitDraft(
  session: Session,
  roomId: string,
  progressPercent: number | null,
): Promise<void> {
  const draft = getDraftStore(session, roomId).getState().value;
  // A second tap can arrive before the send button has been disabled.
  if (draft.body === '') {
    return;
  }

  updateDraft(session, roomId, EMPTY_DRAFT);
  try {
    await sendMessage(session, { ...draft, roomId, progressPercent });
  } catch (error) {
    updateDraft(session, roomId, draft);
    throw error;
  }
  if (progressPercent !== null) {
    getHasSharedProgressStore(session)
      .getState()
      .updateValue(() => true);
  }
}

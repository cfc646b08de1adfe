import { isMessageRemoved } from '@inkgrove/domain';

import type { MessageRowData } from './buildTimelineRows';

/** True when the row's message can be replied or reacted to. */
export function acceptsResponses({ message, state, isCovered }: MessageRowData): boolean {
  return state === 'sent' && !isCovered && !isMessageRemoved(message);
}

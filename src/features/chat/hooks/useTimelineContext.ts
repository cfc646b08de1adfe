import type { Club, Message } from '@inkgrove/domain';
import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { TimelineState } from '../stores/createTimelineStore';
import type { ClubPart } from '../timeline/clubParts';
import type { MessageVisibility } from '../timeline/messageVisibility';

/** Every row reads this value, so it must not change when a message arrives or the draft changes. */
export interface TimelineContextValue {
  timelineStore: StoreApi<TimelineState>;
  visibility: MessageVisibility;
  /** Null outside a club's room. */
  club: Club | null;
  /** The part of the club's book whose messages are shown, or null for the whole chat. */
  openPart: ClubPart | null;
  showPart: (milestoneId: string | null) => void;
  /** False before joining and during a suspension. */
  canPost: boolean;
  revealMessage: (message: Message) => void;
  expandRun: (messages: Message[]) => void;
  showMessage: (messageId: string) => void;
  startReply: (message: Message) => void;
  openMessageActions: (message: Message) => void;
  openAuthorActions: (message: Message) => void;
}

export const TimelineContext = createContext<TimelineContextValue | null>(null);

export function useTimelineContext(): TimelineContextValue {
  return useRequiredContext(TimelineContext, 'TimelineContext');
}

import {
  type Book,
  END_PERCENT,
  inheritPosition,
  isQuarterPercent,
  listPositionChoices,
  maskSlurs,
  type Message,
  type Milestone,
  type Room,
} from '@inkgrove/domain';
import { useState } from 'react';

import { findPastBook, listMilestones } from '../timeline/clubParts';
import { useBookProgress } from './useBookProgress';
import { useTimelineContext } from './useTimelineContext';

export interface DraftPosition {
  /** The book that the message is about. In a club it can be an earlier one. */
  book: Book | null;
  choices: { percent: number; label: string }[];
  /** Null until the user has chosen a position or said where they are. */
  selectedPercent: number | null;
  minPercent: number;
  /** True when the message answers one that is marked as a spoiler. */
  inheritsSpoilerMark: boolean;
  selectPercent: (percent: number) => void;
  /** Null for a reply, which is about the book of the message it answers. */
  selectBook: ((bookId: string) => void) | null;
  resetChoices: () => void;
}

function describeChoice(
  percent: number,
  authorPercent: number | null,
  milestones: Milestone[],
): string {
  const milestone = milestones.find((item) => item.percent === percent);
  if (milestone) {
    return maskSlurs(milestone.name);
  }
  if (percent === 0) {
    return 'Start';
  }
  if (percent === END_PERCENT) {
    return 'End';
  }
  return percent === authorPercent && !isQuarterPercent(percent) ? `My ${percent}%` : `${percent}%`;
}

/** The choices are not part of the stored draft: a later visit must start from the default. */
export function useDraftPosition(room: Room, quotedMessage: Message | null): DraftPosition {
  const { club, openPart } = useTimelineContext();
  const [chosenBookId, setChosenBookId] = useState<string | null>(null);
  const [choice, setChoice] = useState<{ bookId: string | null; percent: number } | null>(null);
  const book = findPastBook(club, quotedMessage?.bookId ?? chosenBookId) ?? room.book;
  const bookId = book?.id ?? null;
  const { authorPercent } = useBookProgress(bookId);

  const start = { roomId: room.id, bookId, progressPercent: 0, isSpoiler: false };
  const minPosition = quotedMessage ? inheritPosition(start, quotedMessage) : start;
  const minPercent = minPosition.progressPercent ?? 0;
  const milestones = listMilestones(club, bookId);
  const presets = milestones.length > 0 ? milestones.map(({ percent }) => percent) : undefined;
  const percents = listPositionChoices(authorPercent ?? 0, minPercent, presets);
  // An owner can write for a part before reaching its end.
  if (
    openPart?.bookId === bookId &&
    percents.every((percent) => percent < openPart.milestone.percent)
  ) {
    percents.push(openPart.milestone.percent);
  }
  const chosenPercent = choice?.bookId === bookId ? choice.percent : null;
  const defaultPercent = authorPercent === null ? null : Math.max(authorPercent, minPercent);

  return {
    book,
    choices: percents.map((percent) => ({
      percent,
      label: describeChoice(percent, authorPercent, milestones),
    })),
    selectedPercent: percents.find((percent) => percent === chosenPercent) ?? defaultPercent,
    minPercent,
    inheritsSpoilerMark: minPosition.isSpoiler,
    selectPercent: (percent) => setChoice({ bookId, percent }),
    selectBook: quotedMessage?.bookId ? null : setChosenBookId,
    resetChoices: () => setChoice(null),
  };
}

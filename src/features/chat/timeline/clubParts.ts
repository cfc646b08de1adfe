import {
  type Book,
  type Club,
  getSafePercent,
  type MessagePosition,
  type Milestone,
} from '@inkgrove/domain';

/** The range of a club's book that ends at a milestone. */
export interface ClubPart {
  milestone: Milestone;
  bookId: string;
  /** Exclusive, so a message that is safe from the start belongs to no part. */
  fromPercent: number;
}

export function findClubPart(club: Club | null, milestoneId: string | null): ClubPart | null {
  const { currentBook, milestones = [] } = club ?? {};
  const index = milestones.findIndex(({ id }) => id === milestoneId);
  const milestone = milestones[index];
  return currentBook && milestone
    ? { milestone, bookId: currentBook.id, fromPercent: milestones[index - 1]?.percent ?? 0 }
    : null;
}

export function isInPart(message: MessagePosition & { roomId: string }, part: ClubPart): boolean {
  const percent = getSafePercent(message) ?? 0;
  return (
    message.bookId === part.bookId &&
    percent > part.fromPercent &&
    percent <= part.milestone.percent
  );
}

/** Returns the milestones that apply to `bookId`: a club keeps only its current book's schedule. */
export function listMilestones(club: Club | null, bookId: string | null): Milestone[] {
  return club?.currentBook?.id === bookId ? club.milestones : [];
}

/** Returns null for the current book, and for one that the club has not read. */
export function findPastBook(club: Club | null, bookId: string | null): Book | null {
  const pastBook = club?.pastBooks.find(({ book }) => book.id === bookId);
  return pastBook && club?.currentBook?.id !== bookId ? pastBook.book : null;
}

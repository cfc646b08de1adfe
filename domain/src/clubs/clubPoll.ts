import { z } from 'zod';

import { bookSchema } from '../books/book';
import { timestampSchema } from '../schemas';
import type { MemberReading } from './clubReading';

export const MAX_POLL_BOOKS = 10;
export const MAX_POLL_DAYS = 60;

/** `id` is the book's id when it was suggested, so that votes survive a merge of duplicates. */
const candidateSchema = z.object({ id: z.string(), book: bookSchema });
export type PollCandidate = z.infer<typeof candidateSchema>;

export const clubPollSchema = z.object({
  id: z.string(),
  candidates: z.array(candidateSchema),
  closesAt: timestampSchema,
  /** The candidates between which the owner must choose; empty until the poll closes in a tie. */
  tiedIds: z.array(z.string()),
});
export type ClubPoll = z.infer<typeof clubPollSchema>;

export interface PollTally {
  /** In the order of the poll's candidates. */
  rows: (PollCandidate & { voteCount: number })[];
  voterCount: number;
  /** The candidates with the most votes: all of them when nobody has voted. */
  leaders: PollCandidate[];
}

export function tallyPoll(
  { candidates }: Pick<ClubPoll, 'candidates'>,
  members: readonly Pick<MemberReading, 'votedIds'>[],
): PollTally {
  const rows = candidates.map((candidate) => ({
    ...candidate,
    voteCount: members.filter(({ votedIds }) => votedIds.includes(candidate.id)).length,
  }));
  const highestCount = Math.max(...rows.map(({ voteCount }) => voteCount));
  return {
    rows,
    voterCount: members.filter(({ votedIds }) => votedIds.length > 0).length,
    leaders: candidates.filter((_, index) => rows[index]?.voteCount === highestCount),
  };
}

export function isPollOpen({ closesAt, tiedIds }: ClubPoll, now: number): boolean {
  return tiedIds.length === 0 && now < closesAt;
}

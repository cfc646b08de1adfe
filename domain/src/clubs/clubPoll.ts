import { z } from 'zod';

import { bookSchema } from '../books/book';
import { timestampSchema } from '../schemas';

export const MAX_POLL_BOOKS = 10;
export const MAX_POLL_DAYS = 60;

/** `id` is the book's id when it was suggested, so that votes survive a merge of duplicates. */
const candidateSchema = z.object({ id: z.string(), book: bookSchema });
export type PollCandidate = z.infer<typeof candidateSchema>;

/** `clubs/{clubId}/polls/{id}`. It is deleted with its votes once it has a winner. */
export const clubPollSchema = z.object({
  id: z.string(),
  candidates: z.array(candidateSchema),
  closesAt: timestampSchema,
  /** The candidates between which the owner must choose; empty until the poll closes in a tie. */
  tiedIds: z.array(z.string()),
});
export type ClubPoll = z.infer<typeof clubPollSchema>;

/** `clubs/{clubId}/polls/{pollId}/votes/{id}`, where `id` is the uid of its voter and owner. */
export const pollVoteSchema = z.object({ id: z.string(), candidateIds: z.array(z.string()) });
export type PollVote = z.infer<typeof pollVoteSchema>;

export interface PollTally {
  /** In the order of the poll's candidates. */
  rows: (PollCandidate & { voteCount: number })[];
  voterCount: number;
  /** The candidates with the most votes: all of them when nobody has voted. */
  leaders: PollCandidate[];
}

/** Counts only the votes of current members, and each of them once for a candidate. */
export function tallyPoll(
  { candidates }: Pick<ClubPoll, 'candidates'>,
  votes: readonly PollVote[],
  memberIds: readonly string[],
): PollTally {
  const memberVotes = votes.filter(
    ({ id, candidateIds }) => memberIds.includes(id) && candidateIds.length > 0,
  );
  const rows = candidates.map((candidate) => ({
    ...candidate,
    voteCount: memberVotes.filter(({ candidateIds }) => candidateIds.includes(candidate.id)).length,
  }));
  const highestCount = Math.max(...rows.map(({ voteCount }) => voteCount));
  return {
    rows,
    voterCount: memberVotes.length,
    leaders: candidates.filter((_, index) => rows[index]?.voteCount === highestCount),
  };
}

export function isPollOpen({ closesAt, tiedIds }: ClubPoll, now: number): boolean {
  return tiedIds.length === 0 && now < closesAt;
}

import { z } from 'zod';

import { bookSchema } from '../books/book';
import type { CallableContract } from '../callableContract';
import { reviewSchema } from '../reading-list/listEntry';
import { documentIdSchema, emptyObjectSchema, type Schema } from '../schemas';
import { scheduleInputSchema } from './clubSchedule';
import { clubRequestSchema } from './membershipContracts';

const pollRequestSchema = clubRequestSchema.extend({ pollId: documentIdSchema });

function createContract<Request>(
  name: string,
  requestSchema: Schema<Request>,
): CallableContract<Request, object> {
  return { name, requestSchema, responseSchema: emptyObjectSchema };
}

// Every call is safe to retry.

/** Moves the current book to the history and starts `book`; null starts none. Owner only. */
export const setClubBookContract = createContract(
  'setClubBook',
  clubRequestSchema.extend({
    book: bookSchema.nullable(),
    /** False replaces a book that the club has not read, which then leaves no history. */
    isCurrentBookFinished: z.boolean(),
  }),
);

/** `bookId` must be the current book, so that a late request cannot schedule the next one. */
export const setClubScheduleContract = createContract(
  'setClubSchedule',
  clubRequestSchema.extend({ bookId: documentIdSchema, milestones: scheduleInputSchema }),
);

/** Sets what the caller shares with the club. A null `rating` withdraws it. */
export const setClubSharingContract = createContract(
  'setClubSharing',
  clubRequestSchema.extend({
    sharesProgress: z.boolean().optional(),
    pastBookRating: z
      .object({ pastBookId: documentIdSchema, rating: reviewSchema.shape.rating })
      .optional(),
  }),
);

/** The client generates `pollId`. Owner only. */
export const startClubPollContract = createContract(
  'startClubPoll',
  pollRequestSchema.extend({ closesAt: z.number().int() }),
);

export const suggestClubBookContract = createContract(
  'suggestClubBook',
  pollRequestSchema.extend({ book: bookSchema }),
);

/** Casts the caller's vote for one candidate, or withdraws it. */
export const setClubVoteContract = createContract(
  'setClubVote',
  pollRequestSchema.extend({ candidateId: documentIdSchema, isSelected: z.boolean() }),
);

/**
 * Counts the votes. Any member can once `closesAt` has passed, and the owner at any time. Only the
 * owner can break a tie with `winnerId`, or discard the poll with `isCancelled`.
 */
export const closeClubPollContract = createContract(
  'closeClubPoll',
  pollRequestSchema.extend({
    winnerId: documentIdSchema.optional(),
    isCancelled: z.boolean().optional(),
  }),
);

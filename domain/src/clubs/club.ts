import { z } from 'zod';

import { cleanLine } from '../moderation/cleanText';
import { containsSlur } from '../moderation/slurs';
import { timestampSchema } from '../schemas';
import { clubPollSchema } from './clubPoll';
import { clubReadingSchema, memberReadingSchema } from './clubReading';

export const MAX_CLUB_MEMBERS = 50;
export const MAX_CLUBS_PER_USER = 20;
export const MAX_NEW_CLUBS_PER_DAY = 5;
export const MAX_JOIN_REQUESTS_PER_CLUB = 50;
export const MAX_CLUB_NAME_LENGTH = 50;

export const clubNameSchema = z
  .string()
  .max(MAX_CLUB_NAME_LENGTH, `Use at most ${MAX_CLUB_NAME_LENGTH} characters`)
  .transform(cleanLine)
  .refine((name) => name !== '', 'Name required')
  .refine((name) => !containsSlur(name), 'Our community rules don’t allow this name');

export const clubMemberSchema = memberReadingSchema.extend({
  userId: z.string(),
  handle: z.string(),
  joinedAt: timestampSchema,
});
export type ClubMember = z.infer<typeof clubMemberSchema>;

/** One document holds all that members share, so a club of any size costs one read. */
export const clubSchema = clubReadingSchema.extend({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  /** Longest-standing first. */
  members: z.array(clubMemberSchema).default([]),
  /** The poll that is open, or that waits for the owner to break a tie. */
  poll: clubPollSchema.nullable().default(null),
  /** True while a moderator has closed the club. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Club = z.infer<typeof clubSchema>;

export const clubJoinRequestSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  userId: z.string(),
  handle: z.string(),
  createdAt: timestampSchema,
});
export type ClubJoinRequest = z.infer<typeof clubJoinRequestSchema>;

export function findClubMember(club: Club, userId: string): ClubMember | null {
  return club.members.find((member) => member.userId === userId) ?? null;
}

/** The id of a user's membership, and of their join request. */
export function getClubMemberId(clubId: string, userId: string): string {
  return `${clubId}_${userId}`;
}

import { z } from 'zod';

import { bookSchema } from '../books/book';
import { countSchema, documentIdSchema, emptyObjectSchema } from '../schemas';
import { clubNameSchema } from './club';

export const clubRequestSchema = z.object({ clubId: documentIdSchema });
const memberRequestSchema = clubRequestSchema.extend({ userId: documentIdSchema });
const codeRequestSchema = z.object({ code: z.string().max(20) });

export const createClubContract = {
  name: 'createClub',
  /** The client chooses `clubId`, so that a retry after a lost response creates no second club. */
  requestSchema: z.object({
    clubId: z.string().uuid(),
    name: clubNameSchema,
    book: bookSchema.nullable(),
  }),
  responseSchema: emptyObjectSchema,
};

export const deleteClubContract = {
  name: 'deleteClub',
  requestSchema: clubRequestSchema,
  responseSchema: emptyObjectSchema,
};

const clubInvitationSchema = z.object({ code: z.string(), expiresAt: z.number() });
export type ClubInvitation = z.infer<typeof clubInvitationSchema>;

/** Gives the owner the club's invitation, and creates one when none is valid or `shouldReplace`. */
export const getClubInvitationContract = {
  name: 'getClubInvitation',
  requestSchema: clubRequestSchema.extend({ shouldReplace: z.boolean() }),
  responseSchema: clubInvitationSchema,
};

/** All that an invitee learns of a club before being let in. */
const invitationPreviewSchema = z.object({
  clubId: z.string(),
  name: z.string(),
  ownerHandle: z.string(),
  memberCount: countSchema,
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const previewInvitationContract = {
  name: 'previewInvitation',
  requestSchema: codeRequestSchema,
  responseSchema: invitationPreviewSchema,
};

export const requestToJoinClubContract = {
  name: 'requestToJoinClub',
  requestSchema: codeRequestSchema,
  responseSchema: emptyObjectSchema,
};

export const acceptJoinRequestContract = {
  name: 'acceptJoinRequest',
  requestSchema: memberRequestSchema,
  responseSchema: emptyObjectSchema,
};

/** Ends a membership or a join request: the caller's own, or as the owner anyone else's. */
export const removeClubMemberContract = {
  name: 'removeClubMember',
  requestSchema: memberRequestSchema,
  responseSchema: emptyObjectSchema,
};

export const transferClubContract = {
  name: 'transferClub',
  requestSchema: memberRequestSchema,
  responseSchema: emptyObjectSchema,
};

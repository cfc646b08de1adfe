import { z } from 'zod';

import { emptyObjectSchema } from '../schemas';
import { deviceSchema, installationIdSchema } from './device';
import { handleSchema } from './handle';
import { codeSchema, emailSchema } from './signInCode';
import { LIST_VISIBILITIES } from './user';

/** Creates `users/{uid}` unless it exists. Fails with `account_deleted` for a deleted uid. */
export const createUserContract = {
  name: 'createUser',
  requestSchema: z.object({ installationId: installationIdSchema.optional() }),
  responseSchema: emptyObjectSchema,
};

/** Records the installation and the time zone that the caller is using. */
export const registerDeviceContract = {
  name: 'registerDevice',
  requestSchema: deviceSchema,
  responseSchema: emptyObjectSchema,
};

/** Returns the network that the caller's sign-in codes count against, for the deployment check. */
export const getClientNetworkContract = {
  name: 'getClientNetwork',
  requestSchema: emptyObjectSchema,
  responseSchema: z.object({ network: z.string().nullable() }),
};

/** A code that was requested with an `installationId` is accepted only with the same one. */
export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({ email: emailSchema, installationId: installationIdSchema.optional() }),
  responseSchema: emptyObjectSchema,
};

const codeSubmissionSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  installationId: installationIdSchema.optional(),
  /** An idempotency key: the same caller can repeat a successful submission that carries one. */
  requestId: z.string().uuid().optional(),
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

/** The caller is anonymous, and the address belongs to the account with this handle. */
const accountConflictSchema = z.object({
  status: z.literal('conflict'),
  handle: z.string(),
  listVisibility: z.enum(LIST_VISIBILITIES),
});
export type AccountConflictResponse = z.infer<typeof accountConflictSchema>;

/** Signs a signed-out caller in, or links the address to an anonymous caller's uid. */
export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: codeSubmissionSchema,
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), token: z.string() }),
    accountConflictSchema,
  ]),
};
export type VerifyCodeResponse = z.infer<typeof verifyCodeContract.responseSchema>;

/** Resolves a `conflict`: moves the anonymous caller's data to the address's account. */
export const mergeAccountContract = {
  name: 'mergeAccount',
  requestSchema: codeSubmissionSchema.extend({
    /** Marks the merged books private. Defaults to `isWiderVisibility` of the two lists. */
    shouldKeepBooksPrivate: z.boolean().optional(),
  }),
  responseSchema: z.object({ token: z.string() }),
};
export type MergeAccountRequest = z.infer<typeof mergeAccountContract.requestSchema>;

export const changeHandleContract = {
  name: 'changeHandle',
  requestSchema: z.object({ handle: handleSchema }),
  responseSchema: emptyObjectSchema,
};

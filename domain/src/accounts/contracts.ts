import { z } from 'zod';

import { emptyObjectSchema } from '../schemas';
import { handleSchema } from './handle';
import { codeSchema, emailSchema } from './signInCode';

/** Creates `users/{uid}` unless it exists. Fails with `account_deleted` for a deleted uid. */
export const createUserContract = {
  name: 'createUser',
  requestSchema: emptyObjectSchema,
  responseSchema: emptyObjectSchema,
};

export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({ email: emailSchema }),
  responseSchema: emptyObjectSchema,
};

const codeSubmissionSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  /** An idempotency key: the same caller can repeat a successful submission that carries one. */
  requestId: z.string().uuid().optional(),
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

/** Signs a signed-out caller in, or links the address to an anonymous caller's uid. */
export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: codeSubmissionSchema,
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), token: z.string() }),
    // The caller is anonymous and the address belongs to the account named `handle`.
    z.object({ status: z.literal('conflict'), handle: z.string() }),
  ]),
};
export type VerifyCodeResponse = z.infer<typeof verifyCodeContract.responseSchema>;

/** Resolves a `conflict`: copies the anonymous caller's list to the address's account. */
export const mergeAccountContract = {
  name: 'mergeAccount',
  requestSchema: codeSubmissionSchema,
  responseSchema: z.object({ token: z.string() }),
};

export const changeHandleContract = {
  name: 'changeHandle',
  requestSchema: z.object({ handle: handleSchema }),
  responseSchema: emptyObjectSchema,
};

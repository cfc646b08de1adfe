import { z } from 'zod';

interface FirestoreTimestamp {
  toMillis(): number;
}

function isFirestoreTimestamp(value: unknown): value is FirestoreTimestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** A schema whose input is unvalidated data. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Epoch milliseconds, from a Firestore Timestamp of either SDK or from the device cache's number. */
export const timestampSchema: Schema<number> = z.preprocess(
  (value) => (isFirestoreTimestamp(value) ? value.toMillis() : value),
  z.number(),
);

/** Epoch milliseconds within the range of a Firestore Timestamp. */
export const storableTimeSchema = z
  .number()
  .min(Date.parse('0001-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59Z'));

/** A calendar date in the reader's time zone, as YYYY-MM-DD. */
export const localDateSchema = z.string().date();

/** Excludes "/" and ".", so a request cannot address a document outside its collection. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/);

export const countSchema = z.number().int().nonnegative();

export const percentSchema = z.number().int().min(0).max(100);

export const emptyObjectSchema = z.object({});

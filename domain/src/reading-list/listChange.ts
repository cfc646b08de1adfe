import { z } from 'zod';

const documentDataSchema = z.record(z.unknown());
type DocumentData = z.infer<typeof documentDataSchema>;

/** One write of an entry. `before` and `after` are its document data, which the rules compare. */
const entryChangeSchema = z.object({
  userId: z.string(),
  entryId: z.string(),
  before: documentDataSchema.nullable(),
  after: documentDataSchema,
});

/** Only functions write a batch. */
const batchChangeSchema = z.object({ userId: z.string(), entryIds: z.array(z.string()).min(1) });

/** A `listChanges` document: created in the commit that writes the entries, deleted by its trigger. */
export const listChangeSchema = z.union([entryChangeSchema, batchChangeSchema]);

/** Keeps the fields of `before` that `fields` lacks, such as those of a later release. */
export function createListChange(
  entryId: string,
  before: DocumentData | null,
  fields: DocumentData,
): z.infer<typeof entryChangeSchema> {
  const after = { ...before, ...fields };
  return { userId: z.string().parse(after.userId), entryId, before, after };
}

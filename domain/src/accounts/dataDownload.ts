import { z } from 'zod';

import { countSchema } from '../schemas';

const downloadCursorSchema = z.object({
  sectionIndex: countSchema,
  /** The path of the section's last returned document, or null at its start. */
  lastPath: z
    .string()
    .max(1000)
    .regex(/^[\w-]+\/[\w-]+(\/[\w-]+\/[\w-]+)?$/)
    .nullable(),
});
export type DownloadCursor = z.infer<typeof downloadCursorSchema>;

const downloadPageSchema = z.object({
  documents: z.array(z.object({ section: z.string(), json: z.string() })),
  nextCursor: downloadCursorSchema.nullable(),
});
export type DownloadPage = z.infer<typeof downloadPageSchema>;

/** Returns one page of the documents that the caller's account holds. */
export const downloadDataContract = {
  name: 'downloadData',
  requestSchema: z.object({ cursor: downloadCursorSchema.nullable() }),
  responseSchema: downloadPageSchema,
};

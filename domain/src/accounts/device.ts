import { z } from 'zod';

/** A random id that an installation of the app creates once, and keeps across sign-outs. */
export const installationIdSchema = z.string().uuid();

export const deviceSchema = z.object({
  installationId: installationIdSchema,
  /** An IANA name. The server treats one that it does not know as UTC. */
  timeZone: z.string().max(64),
});
export type Device = z.infer<typeof deviceSchema>;

import { z } from 'zod';

import { countSchema, timestampSchema } from '../schemas';

export const LIST_VISIBILITIES = ['public', 'followers', 'private'] as const;
export type ListVisibility = (typeof LIST_VISIBILITIES)[number];

/** The fields of `users/{uid}` that its owner writes. */
const userSettingsSchema = z.object({
  locationEnabled: z.boolean(),
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
  listVisibility: z.enum(LIST_VISIBILITIES),
  notificationsEnabled: z.boolean(),
  requiresFollowApproval: z.boolean().default(false),
  /**
   * Books per year, keyed by the four-digit year. The rules cannot check each value's type, and a
   * user whose document failed to parse could not be suspended, so an invalid map reads as empty.
   */
  readingGoals: z.record(z.number().int().positive()).catch({}),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

const DEFAULT_USER_SETTINGS: UserSettings = {
  locationEnabled: false,
  approxLat: null,
  approxLng: null,
  listVisibility: 'followers',
  notificationsEnabled: true,
  requiresFollowApproval: false,
  readingGoals: {},
};

export const userSchema = userSettingsSchema.extend({
  id: z.string(),
  handle: z.string(),
  isAnonymous: z.boolean(),
  role: z.enum(['reader', 'moderator']),
  stars: countSchema,
  level: z.number().int().positive(),
  suspendedUntil: timestampSchema.nullable(),
  handleChangedAt: timestampSchema.nullable(),
  /** The IANA name that a device last reported. The message star cap counts days in it. */
  timeZone: z.string().default('UTC'),
  /** Keyed hashes of the latest installations that used the account, oldest first. */
  installationHashes: z.array(z.string()).default([]),
  /** The account that this anonymous one was merged into. */
  mergedIntoId: z.string().nullable().default(null),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Returns a new user: a level 1 reader with the default settings. */
export function createDefaultUser(
  fields: Pick<User, 'id' | 'handle' | 'isAnonymous' | 'createdAt'>,
): User {
  return {
    ...DEFAULT_USER_SETTINGS,
    role: 'reader',
    stars: 0,
    level: 1,
    suspendedUntil: null,
    handleChangedAt: null,
    timeZone: 'UTC',
    installationHashes: [],
    mergedIntoId: null,
    ...fields,
  };
}

export function isSuspended(user: Pick<User, 'suspendedUntil'>, now: number): boolean {
  return user.suspendedUntil !== null && user.suspendedUntil > now;
}

import { z } from 'zod';

import { genreSchema } from '../books/genres';
import { DAY_MS } from '../durations';
import { meetingPlaceSchema, timeZoneSchema } from '../geo';
import { documentIdSchema } from '../schemas';
import { EVENT_MODES } from './event';

const MIN_EVENT_TITLE_LENGTH = 5;
export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
export const MIN_EVENT_CAPACITY = 2;
export const MAX_EVENT_CAPACITY = 200;
export const MAX_EVENTS_PER_DAY = 10;

const MAX_ONLINE_URL_LENGTH = 1000;
const MAX_DURATION_DAYS = 31;
const MAX_YEAR = 2099;
// The host part excludes "@" and "\", with which a link can appear to lead to another site.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@\\.]+(\.[^\s/?#@\\.]+)+([/?#]\S*)?$/i;
const CAPACITY_MESSAGE = `Choose between ${MIN_EVENT_CAPACITY} and ${MAX_EVENT_CAPACITY} seats`;

const timeSchema = z
  .number()
  .int()
  .nonnegative()
  .lt(Date.UTC(MAX_YEAR + 1, 0), `Choose a date in ${MAX_YEAR} or earlier`);

const fieldsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(MIN_EVENT_TITLE_LENGTH, `Use at least ${MIN_EVENT_TITLE_LENGTH} characters`)
    .max(MAX_EVENT_TITLE_LENGTH, `Use at most ${MAX_EVENT_TITLE_LENGTH} characters`)
    .regex(/^.*$/, 'Keep the title on one line'),
  description: z
    .string()
    .trim()
    .max(MAX_EVENT_DESCRIPTION_LENGTH, `Use at most ${MAX_EVENT_DESCRIPTION_LENGTH} characters`),
  bookId: documentIdSchema.nullable(),
  genre: genreSchema.nullable(),
  mode: z.enum(EVENT_MODES),
  /** Ignored when `mode` is online. */
  place: meetingPlaceSchema.nullable(),
  /** Ignored when `mode` is in_person. */
  onlineUrl: z.string().trim(),
  startsAt: timeSchema,
  endsAt: timeSchema,
  /** The host's time zone. An in-person event stores its venue's instead. */
  timeZone: timeZoneSchema,
  capacity: z
    .number()
    .int(CAPACITY_MESSAGE)
    .min(MIN_EVENT_CAPACITY, CAPACITY_MESSAGE)
    .max(MAX_EVENT_CAPACITY, CAPACITY_MESSAGE),
});
export type EventInput = z.infer<typeof fieldsSchema>;

export function getEventTimeZone(input: Pick<EventInput, 'mode' | 'place' | 'timeZone'>): string {
  return input.mode === 'in_person' && input.place !== null ? input.place.timeZone : input.timeZone;
}

function findOnlineUrlError(onlineUrl: string): string | null {
  if (onlineUrl.length > MAX_ONLINE_URL_LENGTH) {
    return `Use at most ${MAX_ONLINE_URL_LENGTH} characters`;
  }
  return HTTPS_URL_PATTERN.test(onlineUrl) ? null : 'Enter a link that starts with https://';
}

function findEndError({ startsAt, endsAt }: EventInput): string | null {
  if (endsAt <= startsAt) {
    return 'The end must be after the start';
  }
  const isTooLong = endsAt - startsAt > MAX_DURATION_DAYS * DAY_MS;
  return isTooLong ? `A meetup can last at most ${MAX_DURATION_DAYS} days` : null;
}

/** What a host submits. The form and the callables both validate with this schema. */
export const eventInputSchema = fieldsSchema.superRefine((input, context) => {
  const errorsByField = {
    place: input.mode === 'in_person' && input.place === null ? 'Pick a public place' : null,
    onlineUrl: input.mode === 'online' ? findOnlineUrlError(input.onlineUrl) : null,
    endsAt: findEndError(input),
  };
  for (const [field, message] of Object.entries(errorsByField)) {
    if (message !== null) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  }
});

import { z } from 'zod';

import { genreSchema } from '../books/genres';
import { DAY_MS } from '../durations';
import { meetingPlaceSchema, timeZoneSchema } from '../geo';
import { cleanLine, cleanText } from '../moderation/cleanText';
import { documentIdSchema } from '../schemas';
import { EVENT_MODES, RECURRENCES } from './event';
import { findOnlineUrlError, parseOnlineLink } from './onlineLink';

const MIN_EVENT_TITLE_LENGTH = 5;
export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
export const MAX_EVENT_DIRECTIONS_LENGTH = 500;
export const MIN_EVENT_CAPACITY = 2;
export const MAX_EVENT_CAPACITY = 200;
export const MAX_EVENTS_PER_DAY = 10;

const MAX_DURATION_DAYS = 31;
const MAX_YEAR = 2099;
const CAPACITY_MESSAGE = `Enter a whole number from ${MIN_EVENT_CAPACITY} to ${MAX_EVENT_CAPACITY}`;

const timeSchema = z
  .number()
  .int()
  .nonnegative()
  .lt(Date.UTC(MAX_YEAR + 1, 0), `Choose a date in ${MAX_YEAR} or earlier`);

export const eventInputFieldsSchema = z.object({
  title: z
    .string()
    .trim()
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
  /** "How to find us", which only attendees read. */
  directions: z.string(),
  startsAt: timeSchema,
  endsAt: timeSchema,
  /** The host's time zone. An in-person event stores its venue's instead. */
  timeZone: timeZoneSchema,
  recurrence: z.enum(RECURRENCES).nullable(),
  capacity: z
    .number()
    .int(CAPACITY_MESSAGE)
    .min(MIN_EVENT_CAPACITY, CAPACITY_MESSAGE)
    .max(MAX_EVENT_CAPACITY, CAPACITY_MESSAGE),
});
export type EventInput = z.infer<typeof eventInputFieldsSchema>;

export function getEventTimeZone(input: Pick<EventInput, 'mode' | 'place' | 'timeZone'>): string {
  return input.mode === 'in_person' && input.place !== null ? input.place.timeZone : input.timeZone;
}

function findEndError({ startsAt, endsAt }: EventInput): string | null {
  if (endsAt <= startsAt) {
    return 'The end must be after the start';
  }
  const isTooLong = endsAt - startsAt > MAX_DURATION_DAYS * DAY_MS;
  return isTooLong ? `A meetup can last at most ${MAX_DURATION_DAYS} days` : null;
}

/** Cleans the texts, and moves what was pasted with the link, such as a passcode, to the directions. */
function normalizeInput(input: EventInput): EventInput {
  const { url, remainder } = parseOnlineLink(input.mode === 'online' ? input.onlineUrl : '');
  return {
    ...input,
    title: cleanLine(input.title),
    description: cleanText(input.description),
    onlineUrl: url,
    directions: cleanText(`${input.directions}\n${remainder}`),
  };
}

function addFieldIssues(input: EventInput, context: z.RefinementCtx): void {
  const errorsByField = {
    title:
      input.title.length < MIN_EVENT_TITLE_LENGTH
        ? `Use at least ${MIN_EVENT_TITLE_LENGTH} characters`
        : null,
    place: input.mode === 'in_person' && input.place === null ? 'Pick a public place' : null,
    onlineUrl: input.mode === 'online' ? findOnlineUrlError(input.onlineUrl) : null,
    directions:
      input.directions.length > MAX_EVENT_DIRECTIONS_LENGTH
        ? `Use at most ${MAX_EVENT_DIRECTIONS_LENGTH} characters`
        : null,
    endsAt: findEndError(input),
  };
  for (const [field, message] of Object.entries(errorsByField)) {
    if (message !== null) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  }
}

/** Validates as `eventInputSchema` does. Without a transform, it reports every field's error at once. */
export const eventFormSchema = eventInputFieldsSchema.superRefine((input, context) =>
  addFieldIssues(normalizeInput(input), context),
);

/** What a host submits. */
export const eventInputSchema = eventFormSchema.transform(normalizeInput);

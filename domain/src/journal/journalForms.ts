import { z } from 'zod';

import { MINUTES_PER_HOUR } from '../reading-list/readingPosition';
import { localDateSchema } from '../schemas';
import { MAX_JOURNAL_POSITION, MAX_NOTE_LENGTH, type RecordContent } from './journalEntry';

type Unit = RecordContent['unit'];

/** Minutes are written as "9:40". */
export function formatPositionInput(position: number, unit: Unit): string {
  const minuteText = String(position % MINUTES_PER_HOUR).padStart(2, '0');
  return unit === 'minutes'
    ? `${Math.floor(position / MINUTES_PER_HOUR)}:${minuteText}`
    : String(position);
}

/** A decimal keypad has no colon, so a point or a comma also separates hours from minutes. */
function parsePositionInput(text: string, unit: Unit): number | null {
  if (unit !== 'minutes') {
    return /^\d+$/.test(text) ? Number(text) : null;
  }
  const match = /^(\d+)[:.,]([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]);
}

function createPositionSchema(unit: Unit, total: number | null): z.ZodEffects<z.ZodString, number> {
  const maxPosition = total ?? MAX_JOURNAL_POSITION;
  return z.string().transform((text, context) => {
    const position = parsePositionInput(text.trim(), unit);
    if (position !== null && position <= maxPosition) {
      return position;
    }
    const formatMessage =
      unit === 'minutes' ? 'Enter hours and minutes, such as 1:05' : 'Enter a whole number';
    const limitMessage = `Enter at most ${formatPositionInput(maxPosition, unit)}`;
    context.addIssue({ code: 'custom', message: position === null ? formatMessage : limitMessage });
    return z.NEVER;
  });
}

type RecordForm = Pick<RecordContent, 'date' | 'start' | 'end'>;

export function createRecordFormSchema(
  unit: Unit,
  total: number | null,
  today: string,
): z.ZodType<RecordForm, z.ZodTypeDef, Record<keyof RecordForm, string>> {
  return z
    .object({
      date: localDateSchema.refine((date) => date <= today, 'Choose today or an earlier day'),
      start: createPositionSchema(unit, total),
      end: createPositionSchema(unit, total),
    })
    .refine(({ start, end }) => end > start, {
      path: ['end'],
      message: 'Must be after where you started',
    });
}

export const noteFormSchema = z.object({
  kind: z.enum(['note', 'quote']),
  text: z
    .string()
    .trim()
    .min(1, 'Write something first')
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH.toLocaleString('en-US')} characters`),
  page: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : text))
    .pipe(createPositionSchema('pages', null).nullable()),
});

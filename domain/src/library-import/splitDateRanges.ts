import { MAX_PREVIOUS_READS } from '../reading-list/listEntry';
import { isDateText, MAX_DATE_TEXT_LENGTH } from './parseDateText';

/** Written in place of a missing date of an earlier read. */
export const UNKNOWN_DATE = 'unknown';

/** One more than an entry holds, so that the row is rejected without parsing the rest. */
const MAX_RANGE_COUNT = MAX_PREVIOUS_READS + 2;

/** An empty string is a missing date. */
interface DateRangeText {
  start: string;
  end: string;
}

function splitDateRange(text: string): DateRangeText {
  if (text.length > 2 * MAX_DATE_TEXT_LENGTH || (isDateText(text) && !text.endsWith('-'))) {
    return { start: '', end: text };
  }
  // A hyphen can also be inside a date, so each one is tried as the separator.
  for (const { index, 0: separator } of text.matchAll(/ to |[-–]/g)) {
    const [start = '', end = ''] = [text.slice(0, index), text.slice(index + separator.length)].map(
      (part) => part.replace(UNKNOWN_DATE, '').trim(),
    );
    if ([start, end].every((part) => part === '' || isDateText(part))) {
      return { start, end };
    }
  }
  return { start: '', end: text };
}

/** Splits a cell such as "2023/01/20-2023/02/11, 2024/05/01-2024/05/09". */
export function splitDateRanges(cell: string): DateRangeText[] {
  return cell
    .replace(/([a-z]\.? \d{1,2}),/gi, '$1')
    .split(/[,;]/)
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .slice(0, MAX_RANGE_COUNT)
    .map(splitDateRange);
}

import { isDateText } from './parseDateText';

/** Written in place of a missing date of an earlier read. */
export const UNKNOWN_DATE = 'unknown';

/** An empty string is a missing date. */
interface DateRangeText {
  start: string;
  end: string;
}

function splitDateRange(text: string): DateRangeText {
  if (isDateText(text) && !text.endsWith('-')) {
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
    .map(splitDateRange);
}

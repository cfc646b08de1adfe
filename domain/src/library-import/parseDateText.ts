import { DAY_MS } from '../durations';

export type DateOrder = 'day_first' | 'month_first';

/** A date's YYYY-MM-DD value under each order; null where that order gives no calendar date. */
type DateCandidates = Record<DateOrder, string | null>;

const MONTH_PREFIXES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const TIME_SUFFIX = /(t|,? +(at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)( of)?/;
/** Spreadsheets store a date as the number of days since this one. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
export const MAX_DATE_TEXT_LENGTH = 80;
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 69;

function formatDate(yearText: string, monthText: string, dayText: string): string | null {
  if (!/^(\d{2}|\d{4})$/.test(yearText)) {
    return null;
  }
  const century = Number(yearText) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19';
  const text = `${yearText.padStart(4, century)}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const time = Date.UTC(Number(text.slice(0, 4)), Number(monthText) - 1, Number(dayText));
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(`${text}T`) ? text : null;
}

/** "2024", "20240304" or a spreadsheet's day number. */
function parseSingleNumber(digits: string): string | null {
  switch (digits.length) {
    case 4:
      return formatDate(digits, '1', '1');
    case 5:
      return new Date(SPREADSHEET_EPOCH + Number(digits) * DAY_MS).toISOString().slice(0, 10);
    case 8:
      return formatDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    default:
      return null;
  }
}

/** "4 March 2024", "Mar 4, 2024", "2024 Mar 4" or "March 2024". */
function parseNamedMonth(monthName: string, numbers: string[]): string | null {
  const month = String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
  const [first = '', second] = numbers;
  if (numbers.length > 2) {
    return null;
  }
  return first.length === 4
    ? formatDate(first, month, second ?? '1')
    : formatDate(second ?? '', month, first);
}

function createCandidates(date: string | null): DateCandidates {
  return { day_first: date, month_first: date };
}

/** A year or month without a day gives its first day. A time of day is ignored. */
export function parseDateText(dateText: string): DateCandidates {
  if (dateText.trim().length > MAX_DATE_TEXT_LENGTH) {
    return createCandidates(null);
  }
  const text = dateText
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '$1');
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [monthName, ...otherWords] = text.match(/[a-z]+/g) ?? [];
  const [first = '', second, third] = numbers;

  if (otherWords.length > 0 || numbers.length > 3) {
    return createCandidates(null);
  }
  if (monthName !== undefined) {
    return createCandidates(parseNamedMonth(monthName, numbers));
  }
  if (second === undefined) {
    return createCandidates(parseSingleNumber(first));
  }
  if (first.length === 4) {
    return createCandidates(formatDate(first, second, third ?? '1'));
  }
  return {
    day_first: formatDate(third ?? '', second, first),
    month_first: formatDate(third ?? '', first, second),
  };
}

export function isDateText(text: string): boolean {
  return Object.values(parseDateText(text)).some((date) => date !== null);
}

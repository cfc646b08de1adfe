import { TZDate } from '@date-fns/tz';

import { formatLocalDate, parseLocalDate } from './localDates';

test('formatLocalDate gives 31 December for 21:30 in Chicago, when it is 1 January in UTC', () => {
  expect(formatLocalDate(new TZDate('2026-01-01T03:30:00Z', 'America/Chicago'))).toBe('2025-12-31');
});

test('parseLocalDate is the inverse of formatLocalDate', () => {
  expect(formatLocalDate(parseLocalDate('2025-12-31'))).toBe('2025-12-31');
});

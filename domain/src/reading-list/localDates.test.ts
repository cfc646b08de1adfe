import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of a running process, so `expression` runs in a new one. */
function evaluateInChicago(expression: string) {
  const script = `const { formatLocalDate, parseLocalDate } = require('./localDates'); ${expression}`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: 'America/Chicago' },
    encoding: 'utf8',
  }).trim();
}

test('formatLocalDate gives 31 December at 21:30 in Chicago, when it is 1 January in UTC', () => {
  expect(evaluateInChicago("formatLocalDate(Date.parse('2026-01-01T03:30:00Z'))")).toBe(
    '2025-12-31',
  );
});

test('parseLocalDate keeps the day west of UTC', () => {
  expect(evaluateInChicago("parseLocalDate('2025-12-31').toDateString()")).toBe('Wed Dec 31 2025');
});

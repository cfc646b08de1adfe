import { getErrorReason } from './getErrorReason';

test.each([
  [
    { code: 'functions/failed-precondition', message: 'full', details: { reason: 'event_full' } },
    'event_full',
  ],
  [{ code: 'functions/internal', message: 'internal [0]' }, 'unreachable'],
  [{ code: 'functions/internal', message: 'INTERNAL [500]' }, 'unknown'],
  [{ code: 'functions/internal', message: 'internal [500]' }, 'unknown'],
  [{ code: 'functions/unavailable', message: 'unavailable [503]' }, 'unknown'],
  [{ code: 'permission-denied', message: 'denied' }, 'permission_denied'],
  [new TypeError('undefined is not a function'), 'unknown'],
])('getErrorReason maps %j to %s', (error, expectedReason) => {
  expect(getErrorReason(error)).toBe(expectedReason);
});

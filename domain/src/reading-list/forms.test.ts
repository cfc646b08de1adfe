import type { z } from 'zod';

import { buildListEntry } from '../../../tests/support/factories';
import {
  createPageCountFormSchema,
  createReadingDatesFormSchema,
  firstProgressFormSchema,
  progressFormSchema,
  reviewFormSchema,
} from './forms';

function getFirstErrorMessage(schema: z.ZodTypeAny, input: unknown) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('progressFormSchema', () => {
  test('parses a whole number', () => {
    expect(progressFormSchema.parse({ value: ' 150 ', totalPages: '' }).value).toBe(150);
  });

  test.each(['', '-3', '1.5', '1e3', 'ten'])('rejects "%s"', (value) => {
    expect(getFirstErrorMessage(progressFormSchema, { value, totalPages: '' })).toBe(
      'Enter a whole number',
    );
  });
});

test.each([
  ['', 'Enter the number of pages, or switch to %'],
  ['47', 'This is fewer pages than you have read'],
  ['470', undefined],
])('firstProgressFormSchema answers page 210 of "%s" with %s', (totalPages, expectedMessage) => {
  expect(getFirstErrorMessage(firstProgressFormSchema, { value: '210', totalPages })).toBe(
    expectedMessage,
  );
});

describe('createPageCountFormSchema', () => {
  const pageCountFormSchema = createPageCountFormSchema(
    buildListEntry({ userId: 'ana', status: 'reading', currentPage: 210 }),
  );

  test('rejects a count below the current page', () => {
    expect(getFirstErrorMessage(pageCountFormSchema, { totalPages: '47' })).toMatch(/on page 210/);
  });

  test('accepts a shorter edition of a finished book', () => {
    const schema = createPageCountFormSchema(buildListEntry({ userId: 'ana', status: 'read' }));

    expect(schema.parse({ totalPages: '47' })).toEqual({ totalPages: 47 });
  });

  test('parses an empty field as unknown', () => {
    expect(pageCountFormSchema.parse({ totalPages: '' })).toEqual({ totalPages: null });
  });

  test.each(['0', '20001'])('rejects %s with the limit', (totalPages) => {
    expect(getFirstErrorMessage(pageCountFormSchema, { totalPages })).toMatch(/1 to 20,000/);
  });
});

describe('reviewFormSchema', () => {
  test('keeps a quarter-step rating and clears the spoiler flag of an empty review', () => {
    expect(reviewFormSchema.parse({ rating: 4.25, review: ' ', hasSpoilers: true })).toEqual({
      rating: 4.25,
      review: null,
      hasSpoilers: false,
    });
  });

  test('rejects a review past the limit with the limit', () => {
    const form = { rating: null, review: 'a'.repeat(20_001), hasSpoilers: false };

    expect(getFirstErrorMessage(reviewFormSchema, form)).toBe('Use at most 20,000 characters');
  });
});

describe('createReadingDatesFormSchema', () => {
  const schema = createReadingDatesFormSchema('2026-03-14');

  test('accepts a book started and finished today', () => {
    expect(schema.safeParse({ startedAt: '2026-03-14', finishedAt: '2026-03-14' }).success).toBe(
      true,
    );
  });

  test('rejects a finish before the start', () => {
    expect(
      getFirstErrorMessage(schema, { startedAt: '2026-03-10', finishedAt: '2026-03-09' }),
    ).toBe('The finish date is before the start date');
  });

  test('rejects a future date', () => {
    expect(getFirstErrorMessage(schema, { startedAt: '2026-03-15', finishedAt: null })).toBe(
      'Choose today or an earlier day',
    );
  });
});

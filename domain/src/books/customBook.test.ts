import { customBookFormSchema } from './customBook';

const VALID_VALUES = { title: 'Salt', author: 'Ana Reyes', year: '', totalPages: '' };

test('the form trims text and reads optional numbers', () => {
  const values = {
    title: ' The  Salt\nOrchard ',
    author: 'Ana Reyes',
    year: ' 1943',
    totalPages: '',
  };

  expect(customBookFormSchema.parse(values)).toEqual({
    title: 'The Salt Orchard',
    author: 'Ana Reyes',
    year: 1943,
    totalPages: null,
  });
});

test.each([
  ['Title required', { title: '   ' }],
  ['Title includes a word our community rules don’t allow', { title: 'You retard' }],
  ['Author required', { author: '' }],
  ['Title can have at most 300 characters', { title: 'a'.repeat(301) }],
  ['Author can have at most 200 characters', { author: 'a'.repeat(201) }],
  ['Enter a year from 1 to 2100', { year: '19x3' }],
  ['Enter a year from 1 to 2100', { year: '2101' }],
  ['Enter 1 to 20,000 pages', { totalPages: '0' }],
  ['Enter 1 to 20,000 pages', { totalPages: '1.200' }],
  ['Enter 1 to 20,000 pages', { totalPages: '20001' }],
])('the form reports only "%s" for invalid value %#', (expectedMessage, overrides) => {
  const { error } = customBookFormSchema.safeParse({ ...VALID_VALUES, ...overrides });

  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

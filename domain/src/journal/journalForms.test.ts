import { createRecordFormSchema, noteFormSchema } from './journalForms';

const TODAY = '2027-01-10';

test.each(['1:05', '1.05', '1,05'])('"%s" is 65 minutes', (end) => {
  const schema = createRecordFormSchema('minutes', 600, TODAY);

  expect(schema.parse({ date: TODAY, start: '0:00', end })).toMatchObject({ end: 65 });
});

test.each([
  [{ end: '' }, 'Enter a whole number'],
  [{ end: '301' }, 'Enter at most 300'],
  [{ end: '50' }, 'Must be after where you started'],
  [{ date: '2027-01-11' }, 'Choose today or an earlier day'],
])('a record with %j is refused', (overrides, expectedMessage) => {
  const values = { date: TODAY, start: '50', end: '80', ...overrides };

  const { error } = createRecordFormSchema('pages', 300, TODAY).safeParse(values);

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  [5000, true],
  [5001, false],
])('a note of %d characters is accepted: %s', (length, expectedSuccess) => {
  const values = { kind: 'note', text: 'a'.repeat(length), page: '' };

  expect(noteFormSchema.safeParse(values).success).toBe(expectedSuccess);
});

import { buildEventInput, TEST_PLACE } from '../../../tests/support/factories';
import { listNotifiableChanges, toEditableEventFields } from './eventFields';

const inPersonInput = buildEventInput();
const onlineInput = buildEventInput({ ...inPersonInput, mode: 'online' });

test("an in-person event stores its venue's time zone", () => {
  expect(toEditableEventFields(inPersonInput).timeZone).toBe('Europe/Istanbul');
});

test('an online event stores no venue, even when one was picked first', () => {
  expect(toEditableEventFields(onlineInput)).toMatchObject({
    venueName: null,
    geohash: null,
    timeZone: 'UTC',
  });
});

test.each([
  ['a new title and capacity', inPersonInput, { title: 'Another title', capacity: 30 }, []],
  ['a new end', inPersonInput, { endsAt: inPersonInput.endsAt + 1 }, ['time']],
  ['a moved pin', inPersonInput, { place: { ...TEST_PLACE, lat: 41.02 } }, ['venue']],
  ['new directions', inPersonInput, { directions: 'Side door' }, ['directions']],
  ['a new link', onlineInput, { onlineUrl: 'https://meet.example.com/new' }, ['link']],
  ['a change from online to in person', onlineInput, { mode: 'in_person' as const }, ['venue']],
])('listNotifiableChanges for %s', (_, before, changes, expectedFields) => {
  expect(listNotifiableChanges(before, { ...before, ...changes })).toEqual(expectedFields);
});

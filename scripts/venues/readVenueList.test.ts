import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { readVenueList } from './readVenueList';

test('readVenueList accepts other column names, a spelled-out type and decimal commas', () => {
  const filePath = writeTemporaryFile(
    'venues.csv',
    'Name;Type;Latitude;Longitude\nMuse;Café;52,5;13,4',
  );

  expect(readVenueList(filePath).rows).toEqual([
    { name: 'Muse', type: 'cafe', district: '', city: '', lat: 52.5, lng: 13.4 },
  ]);
});

test.each([
  ['Muse,cafe,,13.4', 'lat'],
  ['Muse,cafe,52.5,190', 'lng'],
  ['Muse,nightclub,52.5,13.4', 'type'],
  [',cafe,52.5,13.4', 'name'],
])('readVenueList rejects "%s" and names the column %s', (line, columnName) => {
  const filePath = writeTemporaryFile('venues.csv', `name,type,lat,lng\n${line}`);

  expect(readVenueList(filePath)).toEqual({
    rows: [],
    rejections: [expect.stringContaining(`row 2: ${columnName}:`)],
  });
});

import { getHandleId, getHandleLockedUntil, handleSchema } from './handle';
import { getHandleSkeleton } from './handleWords';

function getFirstError(handle: string) {
  return handleSchema.safeParse(handle).error?.issues[0]?.message;
}

test.each([
  'ana',
  'elif.reads',
  'marcus_k',
  'Night-Owl-7',
  'a2345678901234567890',
  'badminton',
  'modern.reader',
  'Falstaff',
  'reader.of.tides',
  'Reader-lol',
  'SachinKumar',
  'sachinkumar',
  'ChinKim',
  'KikeGarcia',
  'Dickens_fan',
  'MobyDick',
  'PhilipKDick',
  'Van.Dyke',
  'Scunthorpe',
  'Hancock',
  'Essex.reads',
  'torpedo',
  'therapist',
  'Nazir',
  'Pakistan',
  'Anais',
  'Cassandra',
  'RohitLerner',
  'Cumberbatch',
  'Fagin',
  'Dickinson',
  'Yoshito',
  'sextant',
  'Uranus',
  'Dykeman',
])('handleSchema accepts %s', (handle) => {
  expect(handleSchema.parse(handle)).toBe(handle);
});

test('handleSchema trims whitespace', () => {
  expect(handleSchema.parse(' elif.reads ')).toBe('elif.reads');
});

test.each([
  ['ab', 'Use at least 3 characters'],
  ['a23456789012345678901', 'Use at most 20 characters'],
  ['ana b', 'Use only letters A to Z, digits, dots, hyphens and underscores'],
  ['ana/b', 'Use only letters A to Z, digits, dots, hyphens and underscores'],
  ['\u0430na', 'Use only letters A to Z, digits, dots, hyphens and underscores'],
  ['Deleted reader', 'Use only letters A to Z, digits, dots, hyphens and underscores'],
  ['__ana__', 'Start and end with a letter or digit'],
  ['the.retard', 'Our community rules don’t allow this handle'],
  ['...', 'Start and end with a letter or digit'],
])('handleSchema rejects %j with %j', (handle, expectedMessage) => {
  expect(getFirstError(handle)).toBe(expectedMessage);
});

test.each([
  'Reader-4821',
  'reader_48210',
  'READER4821',
  'Deleted_reader',
  'admin',
  'Admin2',
  'a.d.m.i.n',
  '4dm1n',
  'ModAna',
  'the_moderator',
  'supportteam',
  'Inkgrove.Help',
  'lnkgrove.Team',
  'rnoderator',
  'Admln',
  'OfficiaI',
  'DeIeted.reader',
  'Reader-482l',
  'Reader-48O1',
])('handleSchema reserves %s', (handle) => {
  expect(getFirstError(handle)).toBe('This handle is reserved');
});

test.each([
  'fuck_you',
  'motherfuuucker',
  'f.u.c.k',
  'BigDick69',
  'bigdick',
  'dick',
  'send.nudes',
  'pedo13',
  'p3d0',
  'kill.yourself',
  'Hitler88',
  'HitIer',
  're-tard',
  'n.i.g.g.e.r',
  'k.i.k.e',
  'dirty.kike',
  'c-h-i-n-k',
  'sexygirl13',
])('handleSchema refuses %s', (handle) => {
  expect(getFirstError(handle)).toBe('Our community rules don’t allow this handle');
});

test.each([
  ['eIif.reads', 'elif.reads'],
  ['e1if.reads', 'elif.reads'],
  ['b00kvvorrn', 'bookworm'],
])('getHandleSkeleton treats %s as %s', (lookalike, handle) => {
  expect(getHandleSkeleton(lookalike)).toBe(getHandleSkeleton(handle));
});

test('getHandleId ignores case', () => {
  expect(getHandleId('Elif.Reads')).toBe('elif.reads');
});

test('getHandleLockedUntil allows the first change', () => {
  expect(getHandleLockedUntil({ handleChangedAt: null }, Date.UTC(2026, 2, 1))).toBeNull();
});

test('getHandleLockedUntil returns the time 7 days after the last change', () => {
  const user = { handleChangedAt: Date.UTC(2026, 2, 1) };

  expect(getHandleLockedUntil(user, Date.UTC(2026, 2, 7, 23, 59))).toBe(Date.UTC(2026, 2, 8));
});

test('getHandleLockedUntil allows a change after exactly 7 days', () => {
  const user = { handleChangedAt: Date.UTC(2026, 2, 1) };

  expect(getHandleLockedUntil(user, Date.UTC(2026, 2, 8))).toBeNull();
});

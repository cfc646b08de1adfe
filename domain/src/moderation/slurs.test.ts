import { containsSlur, maskSlurs } from './slurs';

test.each(['retard', 'You RETARD!', 'r3t4rd', 'rrrretard', 'big_faggot_99', 'ｒｅｔａｒｄ'])(
  'containsSlur detects %j',
  (text) => {
    expect(containsSlur(text)).toBe(true);
  },
);

test.each([
  'Moby-Dick',
  'Philip K. Dick',
  'Charles Dickens gave Fagin the best lines.',
  'I prefer the Fagles translation.',
  'Pachinko is about four generations.',
  'The Negro Speaks of Rivers',
  'Things Fall Apart is set in Nigeria, near the Niger.',
  'A chink of light fell on the chink in his armour.',
  'She sniggered at the niggardly tip, with a niggling doubt.',
  'Book club in Scunthorpe, Sussex or London N16',
  'A walk along Offa’s Dyke with Dr Thorndyke',
  'Saya tinggal di Jakarta',
  'Damn, that ending was shit.',
])('containsSlur accepts %j', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test('maskSlurs replaces each slur and keeps the other words', () => {
  expect(maskSlurs('Only a retard or a r3tard skips Moby-Dick 🐋')).toBe(
    'Only a ****** or a ****** skips Moby-Dick 🐋',
  );
});

import { containsSlur, maskSlurs } from './slurs';

test.each([
  'retard',
  'You RETARD!',
  'r3t4rd',
  'rrrretard',
  'big_faggot_99',
  'ｒｅｔａｒｄ',
  're\u200btard',
  're\u200dtard',
  'you chink!',
  'Dykes!',
  'fags',
  'dirty kike',
  'abbos',
])('containsSlur detects %j', (text) => {
  expect(containsSlur(text)).toBe(true);
});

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
  'Any ABO recs?',
  'Wilma Dykeman',
  'the coins chink',
  'I heard a chink, and the glasses chinked.',
  'Kike García',
  'SachinKumar',
  'Je suis en retard',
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

test('maskSlurs removes a direction override', () => {
  expect(maskSlurs('Read \u202eDune')).toBe('Read Dune');
});

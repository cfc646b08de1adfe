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
  'r e t a r d',
  'R.E.T.A.R.D.',
  'r - 3 - t - 4 - r - d',
  'u r a f a g',
  'k_i_k_e',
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
  'F. A. G. Smith and J.R.R. Tolkien',
  'P a c h i n k o',
  'a b o u t   t i m e',
  'Blood groups A, B, O or A/B/O',
  'Damn, that ending was shit.',
])('containsSlur accepts %j', (text) => {
  expect(containsSlur(text)).toBe(false);
});

test('maskSlurs replaces each slur and keeps the other words', () => {
  expect(maskSlurs('Only a retard or a r3tard skips Moby-Dick 🐋')).toBe(
    'Only a ****** or a ****** skips Moby-Dick 🐋',
  );
});

test('maskSlurs replaces spaced-out letters that spell a slur, and no others', () => {
  expect(maskSlurs('W o w, you f a g!')).toBe('W o w, you *****!');
});

test('maskSlurs removes a direction override', () => {
  expect(maskSlurs('Read \u202eDune')).toBe('Read Dune');
});

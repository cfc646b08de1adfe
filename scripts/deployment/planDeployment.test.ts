import { planDeployment } from './planDeployment';

test('planDeployment deploys Firestore, then at most 8 functions a step, then the removals', () => {
  expect(planDeployment([...'abcdefghij'])).toEqual([
    'firestore',
    'functions:a,functions:b,functions:c,functions:d,functions:e,functions:f,functions:g,functions:h',
    'functions:i,functions:j',
    'functions',
  ]);
});

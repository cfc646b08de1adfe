import { buildUser } from '../../../tests/support/factories';
import { userSchema } from './user';

test('invalid readingGoals do not make the user unreadable', () => {
  const user = { ...buildUser(), readingGoals: { 2026: '1,2' } };

  expect(userSchema.parse(user).readingGoals).toEqual({});
});

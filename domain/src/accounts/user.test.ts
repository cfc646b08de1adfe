import { DEFAULT_USER_SETTINGS, userSettingsSchema } from './user';

test('invalid readingGoals do not make the user unreadable', () => {
  const settings = { ...DEFAULT_USER_SETTINGS, readingGoals: { 2026: '1,2' } };

  expect(userSettingsSchema.parse(settings).readingGoals).toEqual({});
});

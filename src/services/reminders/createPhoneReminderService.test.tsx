import { HOUR_MS } from '@inkgrove/domain';
import * as Notifications from 'expo-notifications';

import { createPhoneReminderService } from './createPhoneReminderService';
import type { Reminder } from './ReminderService';

interface ScheduleRequest {
  identifier: string;
  trigger: { date: number };
}

// Follows expo-notifications on iOS, where a trigger in the past is rejected.
jest.mock('expo-notifications', () => {
  const requestsById = new Map<string, unknown>();
  let lastResponse: unknown = null;
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: jest.fn(() => lastResponse),
    clearLastNotificationResponse: () => (lastResponse = null),
    setLastResponse: (response: unknown) => (lastResponse = response),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    cancelAllScheduledNotificationsAsync: jest.fn(async () => requestsById.clear()),
    scheduleNotificationAsync: async (request: ScheduleRequest) => {
      if (request.trigger.date <= Date.now()) {
        throw new Error('time interval must be greater than 0');
      }
      requestsById.set(request.identifier, request);
    },
  };
});

function buildReminder(hourCount: number): Reminder {
  const firesAt = Date.now() + hourCount * HOUR_MS;
  return { id: `in-${hourCount}`, title: 'Tomorrow', body: '19:00', firesAt, path: '/meetup/1' };
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

test('of two overlapping replacements, only the later one stays scheduled', async () => {
  const service = createPhoneReminderService();

  await Promise.all([
    service.replaceReminders([buildReminder(1), buildReminder(2), buildReminder(3)]),
    service.replaceReminders([buildReminder(4)]),
  ]);

  expect(await listScheduledIds()).toEqual(['in-4']);
});

test('a reminder in the past is skipped', async () => {
  await createPhoneReminderService().replaceReminders([buildReminder(-1), buildReminder(1)]);

  expect(await listScheduledIds()).toEqual(['in-1']);
});

test('of more than 64 reminders, the soonest are scheduled', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(70 - index));

  await createPhoneReminderService().replaceReminders(reminders);

  expect((await listScheduledIds()).at(-1)).toBe('in-64');
});

test('a failed replacement does not block the next', async () => {
  const service = createPhoneReminderService();
  jest
    .mocked(Notifications.cancelAllScheduledNotificationsAsync)
    .mockRejectedValueOnce(new Error('scheduler failed'));
  await expect(service.replaceReminders([])).rejects.toThrow('scheduler failed');

  await service.replaceReminders([buildReminder(5)]);

  expect(await listScheduledIds()).toEqual(['in-5']);
});

test('a refused prompt resolves to false', async () => {
  (Notifications.requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await createPhoneReminderService().requestPermission()).toBe(false);
});

test('the reminder that launched the app is reported once', () => {
  const content = { data: { path: '/meetup/1' } };
  jest
    .requireMock('expo-notifications')
    .setLastResponse({ notification: { request: { content } } });
  const service = createPhoneReminderService();
  const handler = jest.fn();

  service.onOpen(handler);
  service.onOpen(handler);

  expect(handler.mock.calls).toEqual([['/meetup/1']]);
});

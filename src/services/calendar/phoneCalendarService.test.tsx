import { createCalendarEntry } from '@inkgrove/domain';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { buildEvent } from '../../../tests/support/factories';
import { phoneCalendarService } from './phoneCalendarService';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = buildEvent();
const entry = createCalendarEntry(event, { onlineUrl: null, directions: null }, 'inkgrove://m');

/** Follows CalendarModule.swift: before iOS 17, the editor throws without the permission. */
function installFakeCalendar(iosVersion: string, grantsPermission: boolean) {
  let isGranted = false;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(iosVersion);
  (requestCalendarPermissionsAsync as jest.Mock).mockImplementation(async () => {
    isGranted = grantsPermission;
    return { granted: isGranted };
  });
  (createEventInCalendarAsync as jest.Mock).mockImplementation(async () => {
    if (Number.parseInt(iosVersion, 10) < 17 && !isGranted) {
      throw new Error('CALENDAR permission is required to do this operation');
    }
    return { action: 'saved', id: '1' };
  });
}

beforeEach(() => jest.clearAllMocks());

test('the editor receives the times and an alarm an hour before', async () => {
  installFakeCalendar('17.0', false);

  await phoneCalendarService.openEventEditor(entry);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Monsters and makers',
      startDate: new Date(event.startsAt),
      alarms: [{ relativeOffset: -60 }],
    }),
  );
});

test('iOS 17 opens the editor without a prompt', async () => {
  installFakeCalendar('17.0', false);

  expect(await phoneCalendarService.openEventEditor(entry)).toBe('opened');
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, 'opened'],
  [false, 'denied'],
])('on iOS 16, the answer %s to the prompt gives "%s"', async (isGranted, expectedResult) => {
  installFakeCalendar('16.7', isGranted);

  expect(await phoneCalendarService.openEventEditor(entry)).toBe(expectedResult);
});

test('a failure of the editor reaches the caller', async () => {
  installFakeCalendar('17.0', false);
  jest.mocked(createEventInCalendarAsync).mockRejectedValue(new Error('dialog in progress'));

  await expect(phoneCalendarService.openEventEditor(entry)).rejects.toThrow('dialog in progress');
});

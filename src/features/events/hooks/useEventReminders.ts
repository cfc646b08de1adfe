import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { runInBackground } from '@/lib/reportError';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import type { Reminder } from '@/services/reminders/ReminderService';
import { useServices } from '@/services/useServices';

import { listEventReminders } from '../listEventReminders';
import { getPlannedEventStore, startPlannedEventSync } from '../stores/plannedEventStore';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Whether both the Notifications toggle and the system allow reminders; undefined until known. */
export function useAreRemindersOn(): boolean | undefined {
  const { reminders } = useServices();
  const { notificationsEnabled } = useCurrentUser();
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
  });
  return notificationsEnabled && hasPermission;
}

/** Returns a function that asks for the system's permission, unless Notifications is off. */
export function useRequestReminderPermission(): () => void {
  const { reminders } = useServices();
  const { notificationsEnabled } = useCurrentUser();
  const queryClient = useQueryClient();

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await reminders.requestPermission());
  }

  return () => {
    if (notificationsEnabled) {
      runInBackground('requestReminderPermission', requestPermission());
    }
  };
}

/** Keeps the device's scheduled reminders equal to the user's plans and `otherReminders`. */
export function useEventReminders(otherReminders: Reminder[]): void {
  const { reminders } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();
  const { value: plannedEvents, isLoaded } = useStore(getPlannedEventStore(session));
  const areRemindersOn = useAreRemindersOn();
  // With no copy to update and no reminder to schedule, the sync waits for a screen that shows events.
  const isSyncNeeded = areRemindersOn === true || Object.keys(plannedEvents).length > 0;

  useEffect(() => {
    if (isSyncNeeded) startPlannedEventSync(session);
  }, [session, isSyncNeeded]);

  useEffect(() => {
    if (isLoaded && areRemindersOn !== undefined) {
      const eventReminders = listEventReminders(
        Object.values(plannedEvents),
        session.clock.getTime(),
      );
      const allReminders = areRemindersOn ? [...eventReminders, ...otherReminders] : [];
      runInBackground('replaceReminders', reminders.replaceReminders(allReminders));
    }
  }, [reminders, session, plannedEvents, otherReminders, isLoaded, areRemindersOn]);

  useEffect(() => {
    // The permission can change in the system's settings, while the app is in the background.
    const subscription = AppState.addEventListener('change', () => {
      void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    });
    return () => subscription.remove();
  }, [queryClient]);

  useEffect(() => reminders.onOpen((path) => router.navigate(path)), [reminders]);
}

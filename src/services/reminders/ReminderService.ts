export interface Reminder {
  id: string;
  title: string;
  body: string;
  firesAt: number;
  /** The route that opens on a tap. */
  path: string;
}

/** Notifications that the device shows by itself, also while the app is closed. */
export interface ReminderService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if the system still offers it. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  /** Makes `reminders` the only scheduled ones. Calls apply in order. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Reports each tapped reminder once, including the one that launched the app. */
  onOpen: (handler: (path: string) => void) => () => void;
}

import type { Reminder, ReminderService } from '@/services/reminders/ReminderService';

export class FakeReminderService implements ReminderService {
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  promptCount = 0;
  scheduledReminders: Reminder[] = [];
  private readonly handlers = new Set<(path: string) => void>();

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.promptCount > 0 && this.grantsPermission);
  }

  requestPermission(): Promise<boolean> {
    this.promptCount += 1;
    return this.hasPermission();
  }

  replaceReminders(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
    return Promise.resolve();
  }

  onOpen(handler: (path: string) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  openReminder({ path }: Reminder): void {
    this.handlers.forEach((handler) => handler(path));
  }
}

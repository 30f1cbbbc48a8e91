export interface ReminderText {
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /**
   * Reminds daily at `time` (HH:mm, local), in place of any earlier reminder.
   * False when the user allows no notifications.
   */
  schedule(time: string, text: ReminderText): Promise<boolean>;
  cancel(): Promise<void>;
  /** The push token of a remote scheduler; null from a local one. */
  registerToken(): Promise<string | null>;
}

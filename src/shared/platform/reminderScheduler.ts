export interface ReminderRequest {
  id: string;
  /** Null for the test reminder and the renewal notice, which have no action buttons. */
  occurrenceId: string | null;
  /** Plain text; the scheduler must not interpret markup in `title` or `body`. */
  title: string;
  body: string;
  /** ISO 8601 instant. */
  fireAt: string;
}

export type ReminderAction = 'done' | 'snooze';

export interface ReminderActionEvent {
  action: ReminderAction;
  occurrenceId: string;
}

/** Localized text that every notification shares. */
export interface NotificationLabels {
  channelName: string;
  done: string;
  snooze: string;
}

export interface ReminderScheduler {
  /** False on iOS, where a delivery runs no code unless the app is in the foreground. */
  readonly reportsBackgroundDelivery: boolean;
  /** Creates or renames the channel and the action buttons. Must resolve before `schedule`. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Creates or replaces the trigger `request.id`. Rejects when `request.fireAt` is past. */
  schedule(request: ReminderRequest): Promise<{ exact: boolean }>;
  /** Removes a pending trigger. A displayed notification with the same id stays. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending trigger and every displayed notification. */
  cancelAll(): Promise<void>;
  /** Returns undelivered requests as passed to `schedule`. A listed trigger may have no alarm. */
  listPending(): Promise<ReminderRequest[]>;
  listDisplayedIds(): Promise<string[]>;
  /** Removes a displayed notification. A pending trigger with the same id stays. */
  dismiss(notificationId: string): Promise<void>;
  /**
   * Sets the handler of button presses. On Android the notification stays until `dismiss`, so the
   * user can repeat an action that could not be stored.
   */
  onAction(handler: (event: ReminderActionEvent) => Promise<void>): void;
  onDelivery(handler: () => Promise<void>): void;
}

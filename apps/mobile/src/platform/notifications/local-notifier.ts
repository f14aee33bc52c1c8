export interface LocalNotifier {
  requestPermission(): Promise<void>;
  /** Shows nothing without the permission. */
  show(notification: { title: string; body: string }): Promise<void>;
}

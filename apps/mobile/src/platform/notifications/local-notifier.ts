export interface LocalNotifier {
  requestPermission(): Promise<void>;
  /** Shows nothing without the permission. Android lists `channelName` in its settings. */
  show(notification: { title: string; body: string; channelName: string }): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifier {
  requestPermission: () => Promise<boolean>;
  display: (notification: LocalNotification) => Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (data: LocalNotification['data']) => void) => () => void;
}

export interface BackgroundScheduler {
  /** Runs `task` while the app is not in front: every 15 minutes at best. */
  schedule: (task: () => Promise<void>) => void;
}

import type { LocalNotification, Notifier } from '../../src/services/devices/notifications';
import { Emitter } from './Emitter';

export class FakeNotifier implements Notifier {
  isPermitted = true;
  readonly displayed: LocalNotification[] = [];
  readonly displayEvents = new Emitter<LocalNotification>();
  /** Emit a notification's data to tap it. */
  readonly taps = new Emitter<LocalNotification['data']>();

  readonly requestPermission = (): Promise<boolean> => Promise.resolve(this.isPermitted);
  readonly subscribeToTaps = this.taps.subscribe;

  readonly display = (notification: LocalNotification): Promise<void> => {
    this.displayed.push(notification);
    this.displayEvents.emit(notification);
    return Promise.resolve();
  };
}

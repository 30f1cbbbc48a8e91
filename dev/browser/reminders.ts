import {lightFormat} from 'date-fns/lightFormat';
import type {ReminderScheduler} from '../../src/shared/services';

/** Reminds through the browser's notifications, for as long as the tab is open. */
export function createBrowserReminders(): ReminderScheduler {
  let everyMinute: ReturnType<typeof setInterval> | undefined;
  return {
    async schedule(time, {title, body}) {
      clearInterval(everyMinute);
      if ((await Notification.requestPermission()) !== 'granted') {
        return false;
      }
      everyMinute = setInterval(
        () =>
          lightFormat(Date.now(), 'HH:mm') === time &&
          new Notification(title, {body}),
        60000,
      );
      return true;
    },
    cancel: async () => clearInterval(everyMinute),
    registerToken: async () => null,
  };
}

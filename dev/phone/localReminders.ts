import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {addDays} from 'date-fns/addDays';
import {isFuture} from 'date-fns/isFuture';
import {parse} from 'date-fns/parse';
import type {ReminderScheduler} from '../../src/shared/services';

/** A notification with the same id replaces the earlier one. */
const id = 'daily-challenge';

function nextAt(time: string): number {
  const today = parse(time, 'HH:mm', new Date());
  return (isFuture(today) ? today : addDays(today, 1)).getTime();
}

export const localReminders: ReminderScheduler = {
  async schedule(time, {title, body}) {
    const {authorizationStatus} = await notifee.requestPermission();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return false;
    }
    const channelId = await notifee.createChannel({id, name: title});
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          channelId,
          smallIcon: 'notification_icon',
          pressAction: {id: 'default'},
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: nextAt(time),
        repeatFrequency: RepeatFrequency.DAILY,
        // An exact alarm would need a permission of its own.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
    return true;
  },
  cancel: () => notifee.cancelTriggerNotification(id),
  registerToken: async () => null,
};

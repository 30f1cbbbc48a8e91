import {api, fromRuntime} from '../../../shared/api';
import type {ReminderText} from '../../../shared/services';

export const {useApplyReminderMutation} = api.injectEndpoints({
  endpoints: build => ({
    /** Gives whether the phone will show it. */
    applyReminder: build.mutation<
      boolean,
      {time: string | null; text: ReminderText}
    >({
      queryFn: fromRuntime(async ({services: {reminders}}, {time, text}) => {
        if (reminders && time !== null) {
          return reminders.schedule(time, text);
        }
        await reminders?.cancel();
        return true;
      }),
    }),
  }),
});

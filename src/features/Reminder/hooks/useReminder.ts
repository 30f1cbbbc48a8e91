import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../../entities/Settings';
import {useAppActive} from '../../../shared/ui';
import {useApplyReminderMutation} from '../api/reminderApi';

const SHARED = {fixedCacheKey: 'reminder'};

/**
 * Keeps the phone's reminder in step with the setting and the language. It is
 * set again on each return to the app, in case the time zone has changed.
 */
export function ReminderKeeper(): null {
  const {t} = useTranslation();
  const {reminderTime} = useSettings();
  const active = useAppActive();
  const [apply] = useApplyReminderMutation(SHARED);

  useEffect(() => {
    if (active) {
      const text = {title: t('titles.Challenge'), body: t('reminder.body')};
      apply({time: reminderTime, text});
    }
  }, [active, apply, reminderTime, t]);
  return null;
}

export function useReminderRefused(): boolean {
  const [, {data, isError}] = useApplyReminderMutation(SHARED);
  return data === false || isError;
}

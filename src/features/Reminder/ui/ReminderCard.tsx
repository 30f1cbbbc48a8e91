import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChangeSetting, useSettings} from '../../../entities/Settings';
import {useServices} from '../../../shared/api';
import {Card, Notice, Row, SwitchRow} from '../../../shared/ui';
import {useReminderRefused} from '../hooks/useReminder';

const FIRST_TIME = '18:00';

export function ReminderCard(): ReactElement {
  const {t} = useTranslation();
  const {TimePicker, permissions} = useServices();
  const {reminderTime} = useSettings();
  const change = useChangeSetting();
  const refused = useReminderRefused();

  return (
    <Card title={t('reminder.title')}>
      <SwitchRow
        title={t('reminder.daily')}
        value={reminderTime !== null}
        onChange={on => change('reminderTime', on ? FIRST_TIME : null)}
      />
      {reminderTime !== null && (
        <Row title={t('reminder.time')}>
          <TimePicker
            label={t('reminder.time')}
            value={reminderTime}
            onChange={time => change('reminderTime', time)}
          />
        </Row>
      )}
      {refused && (
        <Notice
          tone="warning"
          text={t('reminder.refused')}
          action={{
            label: t('common.openSettings'),
            onPress: () => permissions.openSettings(),
          }}
        />
      )}
    </Card>
  );
}

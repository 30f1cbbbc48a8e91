import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  LanguagePicker,
  useChangeSetting,
  useSettings,
} from '../../entities/Settings';
import {THEME_CHOICES} from '../../entities/Settings/model';
import {BackupCard} from '../../features/Backup';
import {PurchasesCard} from '../../features/Purchases';
import {phasesOf} from '../../features/Reconstruction/model';
import {ReminderCard} from '../../features/Reminder';
import {AccountCard} from '../../features/Sync';
import {useServices} from '../../shared/api';
import type {ScreenProps} from '../../shared/navigation';
import {Card, Row, Screen, Segmented} from '../../shared/ui';
import {TimerCard} from './components/TimerCard';

export function SettingsScreen({
  navigation,
  route,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {billing, reminders} = useServices();
  const {theme} = useSettings();
  const change = useChangeSetting();
  const purchases = billing && <PurchasesCard billing={billing} />;
  const cameToBuy = route.params?.purchasesFirst;

  return (
    <Screen>
      {cameToBuy && purchases}
      <TimerCard />
      <Card title={t('settings.language')}>
        <LanguagePicker />
      </Card>
      <Card title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          value={theme}
          onChange={choice => change('theme', choice)}
          options={THEME_CHOICES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
      </Card>
      {reminders && <ReminderCard />}
      {!cameToBuy && purchases}
      <BackupCard phasesOf={phasesOf} />
      <AccountCard />
      <Card title={t('settings.about')}>
        <Row
          icon="information-outline"
          title={t('titles.Scope')}
          onPress={() => navigation.navigate('Scope')}
        />
        <Row
          icon="book-open-outline"
          title={t('titles.Sources')}
          onPress={() => navigation.navigate('Sources')}
        />
      </Card>
    </Screen>
  );
}

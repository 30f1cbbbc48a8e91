import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../shared/ui';
import {useStyles} from './styles';

export function SettingsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label={t('titles.Settings')}
      style={useStyles().settingsButton}
      onPress={() => navigation.navigate('Settings')}
      testID="open-settings"
    />
  );
}

/** The system's own would be labelled in the phone's language, not the app's. */
export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      tone="text"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      testID="go-back"
    />
  );
}

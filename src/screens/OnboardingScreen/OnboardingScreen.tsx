import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {ScopeStatement} from '../../entities/Scope';
import {LanguagePicker} from '../../entities/Settings';
import {ONBOARDED} from '../../entities/Settings/model';
import {useLocalValue, useServices} from '../../shared/api';
import type {ScreenProps} from '../../shared/navigation';
import {Button, Card, Screen, Text} from '../../shared/ui';
import {useStyles} from './styles';

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {apiUrl} = useServices();
  const [, setOnboarded] = useLocalValue(ONBOARDED);

  async function leaveFor(...names: ('Tabs' | 'SignIn')[]): Promise<void> {
    await setOnboarded(true);
    navigation.reset({routes: names.map(name => ({name}))});
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.continue')}
        onPress={() => leaveFor('Tabs')}
        testID="onboarding-continue"
      />
      {apiUrl !== null && (
        <Button
          kind="plain"
          label={t('titles.SignIn')}
          onPress={() => leaveFor('Tabs', 'SignIn')}
          testID="onboarding-sign-in"
        />
      )}
    </>
  );

  return (
    <Screen headless footer={footer}>
      <View style={styles.brand}>
        <Image
          aria-hidden
          source={require('../../../assets/icon.png')}
          style={styles.icon}
        />
        <Text role="heading" variant="headline">
          {t('titles.Onboarding')}
        </Text>
        <Text tone="muted" centered>
          {t('onboarding.tagline')}
        </Text>
      </View>
      <Card title={t('settings.language')}>
        <LanguagePicker />
      </Card>
      <ScopeStatement />
    </Screen>
  );
}

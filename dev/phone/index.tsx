import 'expo';
import type {ReactElement} from 'react';
import {Alert, AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {App} from '../../src/app';
import {createPhoneServices} from '../../src/services';
import {createLocalBilling} from '../localBilling';
import {localReminders} from './localReminders';

function confirmPurchase(): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert('Pretend store', 'Buy Turnsplit Premium for nothing?', [
      {text: 'Cancel', style: 'cancel', onPress: () => resolve(false)},
      {text: 'Buy', onPress: () => resolve(true)},
    ]),
  );
}

const services = {
  ...createPhoneServices(),
  billing: createLocalBilling(confirmPurchase),
  reminders: localReminders,
};

function PhoneApp(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);

import 'expo';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/app';
import {createPhoneServices} from './src/services';

const services = createPhoneServices();

function Turnsplit() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Turnsplit);

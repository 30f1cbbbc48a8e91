import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import type {ReactElement} from 'react';
import {App} from '../../src/app';
import {createPretendCube} from '../pretendCube';
import {createPretendStackTimer} from '../pretendStackTimer';
import {ConsoleHandle} from './ConsoleHandle';
import {loadFonts} from './fonts';
import {createBrowserServices} from './services';

const cube = createPretendCube();
const stackTimer = createPretendStackTimer();
const services = createBrowserServices({
  bluetooth: cube.bluetooth,
  microphone: stackTimer.microphone,
});

function BrowserApp(): ReactElement {
  return (
    <App services={services}>
      <ConsoleHandle />
      <cube.Panel />
      <stackTimer.Panel />
    </App>
  );
}

loadFonts();
registerRootComponent(BrowserApp);

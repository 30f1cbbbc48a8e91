import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {quietServices} from '../../../test/support/quietServices';
import type {Services} from '../../shared/services';
import {App} from '..';

const SLOW = {timeout: 30000};

function start(services: Services, children?: ReactNode) {
  render(<App services={services}>{children}</App>);
  fireEvent(screen.root, 'insetsChange', {
    nativeEvent: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 47, right: 0, bottom: 34, left: 0},
    },
  });
}

async function touch(
  event: 'responderStart' | 'touchEnd',
  timestamp: number,
  fingersLeft = 0,
) {
  const touches = Array(fingersLeft).fill({target: 7});
  fireEvent(screen.getByTestId('timer-pad'), event, {
    nativeEvent: {timestamp, target: 7, touches},
  });
  await act(async () => undefined);
}

beforeEach(() => jest.useFakeTimers());

test('on a phone, a solve is timed from its touches and is there after a restart', async () => {
  const letSleep = jest.fn();
  const services = quietServices({keepAwake: {hold: () => letSleep}});
  start(services);
  fireEvent.press(await screen.findByTestId('onboarding-continue', {}, SLOW));
  await screen.findByTestId('timer-pad', {}, SLOW);

  const now = performance.now();
  await touch('responderStart', now);
  await touch('touchEnd', now);
  await touch('responderStart', now + 14000);
  await touch('responderStart', now + 14010);
  await touch('touchEnd', now + 14900, 1);
  await touch('touchEnd', now + 15000);
  expect(letSleep).not.toHaveBeenCalled();
  await touch('responderStart', now + 27349);
  expect(screen.getByTestId('timer-display')).toHaveTextContent('14.34+');
  expect(letSleep).toHaveBeenCalledTimes(1);

  screen.unmount();
  start(services);
  expect(await screen.findByText('14.34+', {}, SLOW)).toBeOnTheScreen();
});

test('without billing, reminders or a server, Settings offers none of them', async () => {
  start(quietServices());
  fireEvent.press(await screen.findByTestId('onboarding-continue', {}, SLOW));
  fireEvent.press(await screen.findByTestId('open-settings', {}, SLOW));
  await screen.findByTestId('clear-phone', {}, SLOW);
  expect(screen.queryAllByText(/Premium|Remind|Sign in/)).toEqual([]);
});

test('data from a newer version is refused, in the phone’s language', async () => {
  const services = quietServices({preferredLanguages: ['de-AT']});
  await (
    await services.storage.open('turnsplit.db')
  ).exec('PRAGMA user_version = 999');
  start(services);
  expect(
    await screen.findByText('Aktualisiere Turnsplit', {}, SLOW),
  ).toBeOnTheScreen();
});

test('a crash is reported, and there is a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const record = jest.fn();
  let fault: Error | null = new Error('broken');
  function Faulty() {
    if (fault) {
      throw fault;
    }
    return null;
  }
  start(quietServices({crashReports: {setUser() {}, record}}), <Faulty />);

  const wayBack = await screen.findByText('Back to the timer', {}, SLOW);
  expect(record).toHaveBeenCalledWith(fault);
  fault = null;
  fireEvent.press(wayBack);
  expect(
    await screen.findByTestId('onboarding-continue', {}, SLOW),
  ).toBeOnTheScreen();
});

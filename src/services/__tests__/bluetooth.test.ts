import {BleManager} from 'react-native-ble-plx';
import {createBluetooth} from '../bluetooth';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  BleErrorCode: {BluetoothPoweredOff: 102, LocationServicesDisabled: 601},
  ConnectionPriority: {High: 1},
  ScanMode: {LowLatency: 2},
  State: new Proxy({}, {get: (_, name) => name}),
}));

const CHANNEL = {service: 'fff0', characteristic: 'fff6'};

function setUp() {
  const subscription = () => jest.fn(() => ({remove: jest.fn()}));
  const characteristic = {uuid: 'FFF6', writeWithoutResponse: jest.fn()};
  const device = {
    mtu: 185,
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{uuid: 'FFF0'}],
    characteristicsForService: async () => [characteristic],
    requestConnectionPriority: async () => device,
    monitorCharacteristicForService: subscription(),
  };
  const manager = {
    onStateChange: subscription(),
    onDeviceDisconnected: subscription(),
    startDeviceScan: jest.fn(async () => undefined),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => device),
  };
  BleManager.mockClear().mockImplementation(() => manager);
  return {bluetooth: createBluetooth(), manager, device, characteristic};
}

test('makes the manager on first use, and waits out an unknown state', async () => {
  const {bluetooth, manager} = setUp();
  expect(BleManager).not.toHaveBeenCalled();
  const state = bluetooth.radioState();
  ['Unknown', 'Resetting', 'PoweredOff'].forEach(
    manager.onStateChange.mock.calls[0][0],
  );
  expect(await state).toBe('off');
});

test('passes on advertisements and the cause of a failed scan', () => {
  const {bluetooth, manager} = setUp();
  const heard = [];
  const note = what => heard.push(what);
  bluetooth.scan(note, note);
  const [, , listener] = manager.startDeviceScan.mock.calls[0];
  listener(null, {
    id: 'a',
    localName: null,
    name: 'GAN',
    manufacturerData: 'AQI=',
  });
  listener({errorCode: 601}, null);
  expect(heard).toEqual([
    {id: 'a', name: 'GAN', manufacturerData: Uint8Array.of(1, 2)},
    'locationOff',
  ]);
});

test('carries bytes both ways, and takes a failed monitor for a drop', async () => {
  const {bluetooth, manager, device, characteristic} = setUp();
  const [onDrop, onBytes] = [jest.fn(), jest.fn()];
  const link = await bluetooth.connect('a', {
    signal: new AbortController().signal,
    onDrop,
  });
  expect(
    manager.connectToDevice.mock.calls[0][1].requestMTU,
  ).toBeGreaterThanOrEqual(99);
  expect(link).toMatchObject({services: ['fff0'], mtu: 185});

  await link.write(CHANNEL, Uint8Array.of(1, 2));
  expect(characteristic.writeWithoutResponse).toHaveBeenCalledWith('AQI=');

  link.subscribe(CHANNEL, onBytes);
  const [, , notify] = device.monitorCharacteristicForService.mock.calls[0];
  notify(null, {value: 'AwQ='});
  notify({errorCode: 201}, null);
  expect(onBytes.mock.calls).toEqual([[Uint8Array.of(3, 4)]]);
  expect(onDrop).toHaveBeenCalledTimes(1);
});

test('connects again only once the old link has closed', async () => {
  const {bluetooth, manager} = setUp();
  const first = new AbortController();
  await bluetooth.connect('a', {signal: first.signal});
  let closed;
  manager.cancelDeviceConnection.mockReturnValue(
    new Promise(resolve => (closed = resolve)),
  );
  first.abort();
  const second = bluetooth.connect('a', {signal: new AbortController().signal});
  await new Promise(setImmediate);
  expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  closed();
  await second;
  expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
});

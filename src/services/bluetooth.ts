import {fromByteArray, toByteArray} from 'base64-js';
import {
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import type {BleError, Characteristic, Device} from 'react-native-ble-plx';
import type {
  Bluetooth,
  BluetoothLink,
  LinkOptions,
  RadioState,
  ScanFailure,
} from '../shared/services';

const CONNECTION = {
  timeout: 10000,
  // Android's default of 23 would cut QiYi's and GoCube's packets short.
  requestMTU: 247,
};

const RADIO_STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const bytesOf = ({value}: Characteristic): Uint8Array =>
  toByteArray(value ?? '');

/** For ending something, which fails if it has ended already. */
const ignore = (): void => undefined;

async function linkTo(
  connected: Device,
  {signal, onDrop}: LinkOptions,
): Promise<BluetoothLink> {
  const device = await connected.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  // A shorter connection interval on Android means less scatter in turn times.
  device.requestConnectionPriority(ConnectionPriority.High).catch(ignore);

  return {
    services: services.map(({uuid}) => uuid.toLowerCase()),
    mtu: device.mtu,
    subscribe({service, characteristic}, listener) {
      const monitor = device.monitorCharacteristicForService(
        service,
        characteristic,
        (_error, notified) =>
          notified ? listener(bytesOf(notified)) : onDrop(),
      );
      signal.addEventListener('abort', () => monitor.remove());
    },
    read: ({service, characteristic}) =>
      device
        .readCharacteristicForService(service, characteristic)
        .then(bytesOf),
    async write({service, characteristic}, bytes) {
      const offered = await device.characteristicsForService(service);
      const target = offered.find(
        ({uuid}) => uuid.toLowerCase() === characteristic,
      );
      await (target?.isWritableWithResponse
        ? target.writeWithResponse(fromByteArray(bytes))
        : target?.writeWithoutResponse(fromByteArray(bytes)));
    },
  };
}

export function createBluetooth(): Bluetooth {
  let created: BleManager | undefined;
  /** Made on first use, because making it brings up the iOS prompt. */
  const manager = (): BleManager => (created ??= new BleManager());
  let lastClosed: Promise<unknown> = Promise.resolve();

  return {
    radioState: () =>
      new Promise(resolve => {
        const watch = manager().onStateChange(state => {
          const known = RADIO_STATES[state];
          if (known) {
            watch.remove();
            resolve(known);
          }
        }, true);
      }),

    scan(onHeard, onFailure) {
      const fail = ({errorCode}: BleError): void =>
        onFailure(SCAN_FAILURES[errorCode] ?? 'scanFailed');
      const options = {allowDuplicates: true, scanMode: ScanMode.LowLatency};
      manager()
        .startDeviceScan(null, options, (error, device) => {
          if (error) {
            fail(error);
          } else if (device) {
            onHeard({
              id: device.id,
              name: device.localName ?? device.name ?? '',
              manufacturerData: toByteArray(device.manufacturerData ?? ''),
            });
          }
        })
        .catch(fail);
      return () => {
        manager().stopDeviceScan().catch(ignore);
      };
    },

    async connect(id, options) {
      // A disconnection still under way would take the new link down with it.
      await lastClosed;
      if (options.signal.aborted) {
        throw new Error('The connection was given up');
      }
      const watch = manager().onDeviceDisconnected(id, options.onDrop);
      options.signal.addEventListener('abort', () => {
        watch.remove();
        lastClosed = manager().cancelDeviceConnection(id).catch(ignore);
      });
      return linkTo(await manager().connectToDevice(id, CONNECTION), options);
    },
  };
}

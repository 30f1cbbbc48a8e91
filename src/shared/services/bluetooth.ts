import type {Unsubscribe} from '../lib';

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export type ScanFailure = 'off' | 'locationOff' | 'scanFailed';

export interface Advertisement {
  /** The device's address on Android, and an id of the phone's own on iOS. */
  id: string;
  /** Empty if this advertisement had none. */
  name: string;
  /** With its two bytes of company id. Empty if this advertisement had none. */
  manufacturerData: Uint8Array;
}

/** Full UUIDs, in lower case. */
export interface Channel {
  service: string;
  characteristic: string;
}

export interface BluetoothLink {
  services: readonly string[];
  mtu: number;
  /** Lasts as long as the link. */
  subscribe(channel: Channel, listener: (bytes: Uint8Array) => void): void;
  read(channel: Channel): Promise<Uint8Array>;
  write(channel: Channel, bytes: Uint8Array): Promise<void>;
}

export interface LinkOptions {
  /** Gives up connecting, or closes the link. */
  signal: AbortSignal;
  /** The link has ended, or has stopped delivering. May be called again. */
  onDrop(): void;
}

export interface Bluetooth {
  /** Waits while the system does not know yet. */
  radioState(): Promise<RadioState>;
  scan(
    onHeard: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** Rejects if the device does not answer in time. */
  connect(id: string, options: LinkOptions): Promise<BluetoothLink>;
}

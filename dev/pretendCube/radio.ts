import {createEmitter, type Unsubscribe} from '../../src/shared/lib';
import type {
  Bluetooth,
  BluetoothLink,
  Channel,
  LinkOptions,
} from '../../src/shared/services';
import type {Firmware} from './firmware';
import type {Puzzle} from './puzzle';

export interface Conditions {
  isLinked: boolean;
  isInRange: boolean;
  isOn: boolean;
  /** How many of the coming turns' packets never arrive. */
  turnsToLose: number;
  /** How long the next turn's packet, and all behind it, are held up. */
  nextDelayMs: number;
}

export interface Radio {
  bluetooth: Bluetooth;
  conditions(): Conditions;
  set(change: Partial<Conditions>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** The air between the app and a puzzle that answers as each of these cubes. */
export function createRadio(puzzle: Puzzle, firmwares: Firmware[]): Radio {
  const changes = createEmitter();
  let conditions: Conditions = {
    isLinked: false,
    isInRange: true,
    isOn: true,
    turnsToLose: 0,
    nextDelayMs: 0,
  };
  const isReachable = (): boolean => conditions.isInRange && conditions.isOn;

  function set(change: Partial<Conditions>): void {
    conditions = {...conditions, ...change};
    changes.emit();
  }

  function open(
    firmware: Firmware,
    {signal, onDrop}: LinkOptions,
  ): BluetoothLink {
    const {notify} = firmware.protocol;
    const listeners = new Map<string, (bytes: Uint8Array) => void>();
    let inFlight: Promise<unknown> = Promise.resolve();

    function deliver({characteristic}: Channel, bytes: Uint8Array): void {
      inFlight = inFlight.then(() => listeners.get(characteristic)?.(bytes));
    }

    function announce(): void {
      const {turnsToLose, nextDelayMs} = conditions;
      if (nextDelayMs > 0) {
        inFlight = inFlight.then(
          () => new Promise(pass => setTimeout(pass, nextDelayMs)),
        );
        set({nextDelayMs: 0});
      }
      if (turnsToLose > 0) {
        set({turnsToLose: turnsToLose - 1});
      } else {
        deliver(notify[0], firmware.announce(puzzle.chip()));
      }
    }

    const stops = [
      puzzle.onTurn(announce),
      changes.on(() => isReachable() || onDrop()),
    ];
    signal.addEventListener('abort', () => {
      stops.forEach(stop => stop());
      listeners.clear();
      set({isLinked: false});
    });
    set({isLinked: true});

    return {
      services: notify.map(({service}) => service),
      mtu: 247,
      subscribe: ({characteristic}, listener) =>
        listeners.set(characteristic, listener),
      read: async () => {
        await inFlight;
        return firmware.announce(puzzle.chip());
      },
      async write(_channel, bytes) {
        const answer = firmware.answer(bytes, puzzle.chip());
        if (answer) {
          deliver(notify[notify.length - 1], answer);
        }
      },
    };
  }

  const bluetooth: Bluetooth = {
    radioState: async () => (conditions.isOn ? 'on' : 'off'),
    scan(onHeard) {
      // As on iOS: no address for an id, and the name apart from the data.
      const advertising = setInterval(() => {
        const none = new Uint8Array();
        for (const {name, manufacturerData = none} of isReachable()
          ? firmwares
          : []) {
          onHeard({id: name, name: '', manufacturerData});
          onHeard({id: name, name, manufacturerData: none});
        }
      }, 300);
      return () => clearInterval(advertising);
    },
    async connect(id, options) {
      const firmware = firmwares.find(({name}) => name === id);
      if (!firmware || !isReachable()) {
        throw new Error(`${id} did not answer`);
      }
      return open(firmware, options);
    },
  };

  return {bluetooth, conditions: () => conditions, set, subscribe: changes.on};
}

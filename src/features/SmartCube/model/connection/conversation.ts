import {Mutex} from 'async-mutex';
import type {Cube} from '../../../../entities/Cube/model';
import {createEmitter, type Unsubscribe} from '../../../../shared/lib';
import type {BluetoothLink} from '../../../../shared/services';
import type {
  Driver,
  Packet,
  Protocol,
  Report,
  Request,
} from '../protocols/types';

export interface Heard {
  reports: Report[];
  arrivalMs: number;
}

/** Carries packets between a link and a driver. */
export interface Conversation {
  /** From now on this driver does the talking. */
  greet(driver: Driver): Promise<void>;
  send(request: Request): Promise<void>;
  onHeard(listener: (heard: Heard) => void): Unsubscribe;
}

export function stateIn({reports}: Heard): Cube | undefined {
  return reports.find(report => report.type === 'state')?.cube;
}

export function createConversation(
  link: BluetoothLink,
  protocol: Protocol,
): Conversation {
  const heard = createEmitter<Heard>();
  const oneAtATime = new Mutex();
  let driver: Driver | undefined;

  function receive(packet: Omit<Packet, 'arrivalMs'>): void {
    const arrivalMs = performance.now();
    const reports = driver?.receive({...packet, arrivalMs}) ?? [];
    if (reports.length > 0) {
      heard.emit({reports, arrivalMs});
    }
  }

  async function send({channel, bytes}: Request): Promise<void> {
    // A failed request is one more lost packet; a dead link reports itself.
    const answer = await oneAtATime
      .runExclusive<Uint8Array | void>(() =>
        bytes ? link.write(channel, bytes) : link.read(channel),
      )
      .catch(() => undefined);
    if (answer) {
      receive({channel, bytes: answer, wasRead: true});
    }
  }

  protocol.notify.forEach(channel =>
    link.subscribe(channel, bytes => receive({channel, bytes})),
  );

  return {
    async greet(next) {
      driver = next;
      await Promise.all(next.greeting.map(send));
    },
    send,
    onHeard: heard.on,
  };
}

import type {Cube} from '../../../../entities/Cube/model';
import type {BluetoothLink} from '../../../../shared/services';
import type {Mac} from '../protocols/mac';
import {findProtocol} from '../protocols/registry';
import type {Driver} from '../protocols/types';
import {
  createConversation,
  stateIn,
  type Conversation,
  type Heard,
} from './conversation';
import type {KnownCube, LinkProblem} from './types';

const ANSWER_MS = 1200;
/** A first greeting can overtake the subscription that its answer needs. */
const ROUNDS = 2;
/** What a notification leaves of the MTU. */
const ATT_HEADER = 3;

export interface Greeted {
  conversation: Conversation;
  driver: Driver;
  mac: Mac;
  state: Cube;
  /** The packet that brought the state. */
  heard: Heard;
}

/**
 * Greets the cube under each address in turn. A wrong one raises no error, so
 * only a legal state proves one right. `onGreeted` runs before the next packet
 * is read, so that no turn slips past it.
 */
export async function shakeHands(
  link: BluetoothLink,
  {name, macs}: KnownCube,
  onGreeted: (greeted: Greeted) => void,
): Promise<LinkProblem | null> {
  const protocol = findProtocol(name, link.services);
  if (!protocol) {
    return 'unknownModel';
  }
  const conversation = createConversation(link, protocol);

  const isAnswered = (mac: Mac): Promise<boolean> =>
    new Promise(resolve => {
      const driver = protocol.createDriver({name, mac});
      const finish = (answered: boolean): void => {
        clearTimeout(deadline);
        stopListening();
        resolve(answered);
      };
      const deadline = setTimeout(() => finish(false), ANSWER_MS);
      const stopListening = conversation.onHeard(heard => {
        const state = stateIn(heard);
        if (state) {
          finish(true);
          onGreeted({conversation, driver, mac, state, heard});
        }
      });
      conversation.greet(driver);
    });

  for (let round = 0; round < ROUNDS; round++) {
    for (const mac of protocol.guessMacs ? macs : ['']) {
      if (await isAnswered(mac)) {
        return null;
      }
    }
  }
  if (link.mtu - ATT_HEADER < protocol.largestPacket) {
    return 'smallPackets';
  }
  return protocol.guessMacs ? 'needsMac' : 'silent';
}

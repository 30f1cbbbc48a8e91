import type {Advertisement} from '../../../../shared/services';
import {GAN_GEN2} from './gan/gen2';
import {GAN_GEN3, GAN_GEN4} from './gan/gen3And4';
import {GIIKER} from './giiker';
import {GO_CUBE} from './goCube';
import {parseMac, type Mac} from './mac';
import {MOYU} from './moyu';
import {QIYI} from './qiyi';
import type {Protocol} from './types';

function protocolsNamed(name: string): Protocol[] {
  return [GAN_GEN2, GAN_GEN3, GAN_GEN4, MOYU, QIYI, GO_CUBE, GIIKER].filter(
    ({namePrefixes}) => namePrefixes.some(prefix => name.startsWith(prefix)),
  );
}

export function isCubeName(name: string): boolean {
  return protocolsNamed(name).length > 0;
}

/** The name counts too, since a first-generation GAN offers QiYi's service. */
export function findProtocol(
  name: string,
  services: readonly string[],
): Protocol | undefined {
  return protocolsNamed(name).find(({notify}) =>
    services.includes(notify[0].service),
  );
}

/** Android's device id is the address; iOS hides it, so it must be worked out. */
export function candidateMacs(advertisement: Advertisement): Mac[] {
  const fromId = parseMac(advertisement.id);
  const guessed = protocolsNamed(advertisement.name).flatMap(
    protocol => protocol.guessMacs?.(advertisement) ?? [],
  );
  return [...new Set(fromId ? [fromId, ...guessed] : guessed)];
}

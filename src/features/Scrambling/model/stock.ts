import type {LocalKey} from '../../../shared/database';

export interface Stock {
  readonly previous: string | null;
  /** The scramble on show, then those that are ready to follow it. */
  readonly queue: readonly string[];
}

export const STOCK: LocalKey<Stock> = {
  name: 'scrambles',
  scope: 'device',
  initial: {previous: null, queue: []},
};

export function movedOn(stock: Stock): Stock {
  const [shown, ...queue] = stock.queue;
  return shown === undefined ? stock : {previous: shown, queue};
}

export function movedBack(stock: Stock): Stock {
  return stock.previous === null
    ? stock
    : {previous: null, queue: [stock.previous, ...stock.queue]};
}

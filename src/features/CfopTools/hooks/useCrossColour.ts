import type {Colour} from '../../../entities/Cube/model';
import {useLocalValue} from '../../../shared/api';
import type {LocalKey} from '../../../shared/database';

const CROSS_COLOUR: LocalKey<Colour> = {
  name: 'crossColour',
  scope: 'device',
  initial: 'white',
};

/** The colour that both tools work with, undefined until it is read. */
export function useCrossColour(): [
  Colour | undefined,
  (colour: Colour) => void,
] {
  return useLocalValue(CROSS_COLOUR);
}

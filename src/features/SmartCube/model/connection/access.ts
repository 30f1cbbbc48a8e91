import type {RadioState, Services} from '../../../../shared/services';
import type {AccessProblem} from './types';

export type RadioServices = Pick<Services, 'bluetooth' | 'permissions'>;

const RADIO_PROBLEMS: Record<RadioState, AccessProblem | null> = {
  on: null,
  off: 'off',
  unauthorized: 'blocked',
  unsupported: 'unsupported',
};

/** Asks for Bluetooth if need be, and says what stands in the way. */
export async function findAccessProblem({
  bluetooth,
  permissions,
}: RadioServices): Promise<AccessProblem | null> {
  const answer = await permissions.request('bluetooth');
  if (answer === 'granted') {
    return RADIO_PROBLEMS[await bluetooth.radioState()];
  }
  return answer === 'unavailable' ? 'unsupported' : answer;
}

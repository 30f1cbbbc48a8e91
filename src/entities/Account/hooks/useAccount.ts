import {useLocalValue, useRuntime} from '../../../shared/api';
import {KNOWN_ACCOUNTS, type User} from '../model';

/** Who is signed in: null for nobody, undefined until it is read. */
export function useAccount(): User | null | undefined {
  const {profileId} = useRuntime();
  const [known] = useLocalValue(KNOWN_ACCOUNTS);
  return profileId === null ? null : known?.find(({id}) => id === profileId);
}

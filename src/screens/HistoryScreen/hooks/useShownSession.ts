import {useNavigationState} from '@react-navigation/native';
import {useState} from 'react';
import {useCurrentSession} from '../../../entities/Session';
import {CHALLENGE_SESSION_ID} from '../../../entities/Session/model';
import type {ChallengeOption} from '../../../features/Sessions';

interface ShownSession {
  sessionId: string | undefined;
  challenge: ChallengeOption;
}

/** The current session, or the challenge's until the user leaves the tab. */
export function useShownSession(): ShownSession {
  const current = useCurrentSession();
  const isOnTab = useNavigationState(
    ({routes, index}) => routes[index].name === 'History',
  );
  const [isShown, setShown] = useState(false);
  if (isShown && !isOnTab) {
    setShown(false);
  }
  return {
    sessionId: isShown ? CHALLENGE_SESSION_ID : current?.id,
    challenge: {isShown, setShown},
  };
}

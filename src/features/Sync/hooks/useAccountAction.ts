import {useRef, useState} from 'react';
import {useFailureText} from './useFailureText';

export interface AccountAction {
  busy: boolean;
  /** Why the latest try failed, in the user's language. */
  error: string | null;
  /** Does nothing while an earlier call is under way. */
  run(work: () => Promise<void>): Promise<void>;
  setError(error: string | null): void;
}

export function useAccountAction(): AccountAction {
  const failureText = useFailureText();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(work: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (cause) {
      setError(failureText(cause));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return {busy, error, run, setError};
}

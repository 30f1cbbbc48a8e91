import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../../shared/api';
import type {PermissionRefusal} from '../../../shared/services';
import {useAppActive} from '../../../shared/ui';
import {listenToTimer, type TimerListener} from '../model';

interface Handlers extends TimerListener {
  onDenied(refusal: PermissionRefusal): void;
}

/** Asks for the microphone, and listens while the screen is in front. */
export function useStackTimer(handlers: Handlers): void {
  const {microphone, permissions} = useServices();
  const focused = useIsFocused();
  const active = useAppActive();
  const [granted, setGranted] = useState(false);
  const onReading = useEffectEvent(handlers.onReading);
  const onInput = useEffectEvent(handlers.onInput);
  const onDenied = useEffectEvent(handlers.onDenied);

  // Not on `active`: Android's prompt itself sends the app to the background.
  useEffect(() => {
    let current = true;
    if (focused) {
      permissions.request('microphone').then(answer => {
        if (current) {
          setGranted(answer === 'granted');
        }
        if (current && answer !== 'granted') {
          onDenied(answer);
        }
      });
    }
    return () => {
      current = false;
    };
  }, [focused, permissions]);

  const listening = granted && focused && active;
  useEffect(
    () =>
      listening ? listenToTimer(microphone, {onReading, onInput}) : undefined,
    [listening, microphone],
  );
}

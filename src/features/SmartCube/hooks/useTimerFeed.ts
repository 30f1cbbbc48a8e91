import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cube} from '../../../entities/Cube/model';
import type {TimerHandle} from '../../../entities/Solve/model';
import {useToast} from '../../../shared/ui';
import {feedTimer} from '../model';
import {useConnection} from './useConnection';

/** Only the screen in front is fed, and a redraw never interrupts a solve. */
export function useTimerFeed(
  timer: TimerHandle,
  scrambled: Cube | null,
  isDone: (cube: Cube) => boolean,
): void {
  const connection = useConnection();
  const toast = useToast();
  const {t} = useTranslation();
  const now = {
    scrambled,
    isDone,
    onNoCube: () => toast(t('smartCube.noInspection')),
  };
  const latest = useRef(now);
  useLayoutEffect(() => {
    latest.current = now;
  });
  useFocusEffect(
    useCallback(
      () => feedTimer(connection, timer, () => latest.current),
      [connection, timer],
    ),
  );
}

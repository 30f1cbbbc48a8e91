import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import type {Reconstruction} from '../model';
import {createPlayer, type Playback, type Player} from '../model/review/player';
import {timelineOf} from '../model/review/timeline';

/** It pauses when its screen is left. */
export function usePlayer(result: Reconstruction, timeMs: number): Player {
  const player = useMemo(
    () => createPlayer(timelineOf(result, timeMs)),
    [result, timeMs],
  );
  useFocusEffect(useCallback(() => player.pause, [player]));
  return player;
}

/** Renders again only when the picked value changes, not on every frame. */
export function usePlayback<Value extends number | boolean>(
  player: Player,
  pick: (playback: Playback) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () => pick(player.state()));
}

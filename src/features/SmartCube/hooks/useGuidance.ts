import {useLayoutEffect, useState} from 'react';
import type {Cube} from '../../../entities/Cube/model';
import type {Guidance, ScrambleGuide} from '../model';
import {useConnection} from './useConnection';

/** Null without a scramble or a connected cube. */
export function useGuidance(guide: ScrambleGuide | null): Guidance | null {
  const connection = useConnection();
  const [guidance, setGuidance] = useState<Guidance | null>(null);

  useLayoutEffect(() => {
    let guided: Cube | null | undefined;
    const catchUp = (): void => {
      const {cube} = connection.getStatus();
      if (cube !== guided) {
        guided = cube;
        setGuidance(cube && guide ? guide.locate(cube) : null);
      }
    };
    catchUp();
    const stops = [
      connection.subscribe(catchUp),
      connection.onEvent(event => {
        if (guide && event.type === 'turn') {
          guided = event.cube;
          setGuidance(guide.follow(event.turn.move, event.cube));
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [connection, guide]);

  return guidance;
}

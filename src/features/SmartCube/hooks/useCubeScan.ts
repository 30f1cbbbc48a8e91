import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../../shared/api';
import {scanForCubes, type CubeProblem, type KnownCube} from '../model';

interface Scan {
  phase: 'unstarted' | 'scanning' | 'ended';
  cubes: KnownCube[];
  problem: CubeProblem | null;
}

const UNSTARTED: Scan = {phase: 'unstarted', cubes: [], problem: null};

export function useCubeScan(): Scan & {start(): void} {
  const services = useServices();
  const [scan, setScan] = useState(UNSTARTED);
  const isScanning = scan.phase === 'scanning';

  useEffect(() => {
    if (isScanning) {
      return scanForCubes(services, {
        onFound: cubes => setScan(before => ({...before, cubes})),
        onEnd: problem =>
          setScan(before => ({...before, phase: 'ended', problem})),
      });
    }
  }, [isScanning, services]);

  const start = useCallback(
    () => setScan({...UNSTARTED, phase: 'scanning'}),
    [],
  );
  return {...scan, start};
}

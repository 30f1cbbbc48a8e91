import {SOLVED_CUBE} from '../../../../entities/Cube/model';
import type {Unsubscribe} from '../../../../shared/lib';
import type {Advertisement} from '../../../../shared/services';
import {candidateMacs, isCubeName} from '../protocols/registry';
import {findAccessProblem, type RadioServices} from './access';
import type {CubeProblem, KnownCube} from './types';

const SCAN_MS = 20000;

interface ScanListener {
  /** Every cube found so far. */
  onFound(cubes: KnownCube[]): void;
  onEnd(problem: CubeProblem | null): void;
}

export function scanForCubes(
  services: RadioServices,
  listener: ScanListener,
): Unsubscribe {
  const heard = new Map<string, Advertisement>();
  const cubes = new Map<string, KnownCube>();
  let isOver = false;
  let stopRadio: Unsubscribe | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    isOver = true;
    clearTimeout(deadline);
    stopRadio?.();
    stopRadio = undefined;
  }

  function end(problem: CubeProblem | null): void {
    if (!isOver) {
      stop();
      listener.onEnd(problem);
    }
  }

  /** A device's name and its data can come in separate advertisements. */
  function onAdvertisement({id, ...latest}: Advertisement): void {
    const earlier = heard.get(id);
    const name = latest.name.trim() || (earlier?.name ?? '');
    const {manufacturerData} =
      latest.manufacturerData.length > 0 ? latest : (earlier ?? latest);
    const advertisement = {id, name, manufacturerData};
    heard.set(id, advertisement);
    if (!isCubeName(name)) {
      return;
    }
    const known = cubes.get(id)?.macs;
    const macs = [
      ...new Set([...candidateMacs(advertisement), ...(known ?? [])]),
    ];
    if (macs.length !== known?.length) {
      cubes.set(id, {id, name, macs, solvedAs: SOLVED_CUBE});
      listener.onFound([...cubes.values()]);
    }
  }

  findAccessProblem(services).then(
    problem => {
      if (problem) {
        end(problem);
      } else if (!isOver) {
        deadline = setTimeout(() => end(null), SCAN_MS);
        stopRadio = services.bluetooth.scan(onAdvertisement, end);
      }
    },
    () => end('scanFailed'),
  );
  return stop;
}

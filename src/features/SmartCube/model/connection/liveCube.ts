import type {Cube} from '../../../../entities/Cube/model';
import type {Heard} from './conversation';
import type {Greeted} from './handshake';
import {createTracker, type Tracker} from './tracker';
import type {CubeEvent} from './types';

/** No later packet reveals a lost last turn, so the state is checked at rest. */
const REST_MS = 600;
const BATTERY_EVERY_MS = 5 * 60 * 1000;

export interface LiveCubeListener {
  onEvent(event: CubeEvent): void;
  onBattery(percent: number): void;
  onGoodbye(): void;
}

export interface LiveCube extends Omit<Tracker, 'track'> {
  checkState(): void;
  stop(): void;
}

/** Keeps up with a cube that has answered its greeting. */
export function followCube(
  {conversation, driver, state, heard}: Greeted,
  solvedAs: Cube,
  listener: LiveCubeListener,
): LiveCube {
  const tracker = createTracker(state, solvedAs);
  let restCheck: ReturnType<typeof setTimeout> | undefined;

  function checkState(): void {
    conversation.send(driver.stateRequest);
  }

  function askBattery(): void {
    if (driver.batteryRequest) {
      conversation.send(driver.batteryRequest);
    }
  }

  function onHeard({reports, arrivalMs}: Heard): void {
    tracker.track(reports, arrivalMs).forEach(listener.onEvent);
    for (const report of reports) {
      if (report.type === 'turn' || report.type === 'unsettled') {
        clearTimeout(restCheck);
        restCheck = setTimeout(checkState, REST_MS);
      } else if (report.type === 'request') {
        conversation.send(report.request);
      } else if (report.type === 'battery') {
        listener.onBattery(report.percent);
      } else if (report.type === 'goodbye') {
        listener.onGoodbye();
      }
    }
  }

  const stopListening = conversation.onHeard(onHeard);
  const batteryCheck = setInterval(askBattery, BATTERY_EVERY_MS);
  onHeard(heard);
  askBattery();

  return {
    cube: tracker.cube,
    markSolved: tracker.markSolved,
    checkState,
    stop() {
      stopListening();
      clearTimeout(restCheck);
      clearInterval(batteryCheck);
    },
  };
}

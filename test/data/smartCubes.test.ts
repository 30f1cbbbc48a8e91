import {readdirSync, readFileSync} from 'node:fs';
import {bytesToHex, hexToBytes} from '@noble/ciphers/utils.js';
import {formatMove, SOLVED_CUBE} from '../../src/entities/Cube/model';
import {createTracker} from '../../src/features/SmartCube/model/connection/tracker';
import {parseMac} from '../../src/features/SmartCube/model/protocols/mac';
import {
  candidateMacs,
  findProtocol,
} from '../../src/features/SmartCube/model/protocols/registry';
import {timeTurns} from '../../src/features/SmartCube/model/solve/timeline';
import {dataPath} from './dataPath';

const folder = dataPath('smart-cube-captures');
const captures = readdirSync(folder)
  .filter(file => file.endsWith('.json'))
  .map(file => ({
    file,
    ...JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')),
  }));

/** How many turn packets in a row the next one makes up for. */
const RECOVERS = {'gan-gen2': 6, moyu32: 4, qiyi: 9, giiker: 1};

const incoming = capture =>
  capture.traffic.filter(({op}) => op === 'notify' || op === 'read');
const expected = (capture, type) =>
  capture.events.map(({event}) => event).filter(event => event.type === type);
const movesOf = turns => turns.map(turn => formatMove(turn.move));

function driverFor({device, traffic}, mac = parseMac(device.mac ?? '')) {
  const name = device.name.trim();
  const services = traffic.map(({service}) => service);
  return findProtocol(name, services).createDriver({name, mac});
}

function replay(
  capture,
  packets = incoming(capture),
  driver = driverFor(capture),
) {
  const seen = {
    turns: [],
    gaps: 0,
    states: [],
    batteries: [],
    sent: [],
    cube: null,
  };
  let tracker;
  for (const packet of packets) {
    const reports = driver.receive({
      channel: packet,
      bytes: hexToBytes(packet.data),
      arrivalMs: packet.t,
      wasRead: packet.op === 'read',
    });
    for (const report of reports) {
      if (report.type === 'state') {
        tracker ??= createTracker(report.cube, SOLVED_CUBE);
        seen.states.push(report.cube);
      } else if (report.type === 'battery') {
        seen.batteries.push(report.percent);
      } else if (report.type === 'request') {
        seen.sent.push(report.request);
      }
    }
    for (const event of tracker?.track(reports, packet.t) ?? []) {
      if (event.type === 'turn') {
        seen.turns.push({...event.turn, packet});
        seen.states.push(event.cube);
      } else {
        seen.gaps++;
      }
    }
    seen.cube = tracker?.cube();
  }
  return seen;
}

/** Without the packets, and their copies, of the turns that `isLost` picks. */
function losing(capture, isLost) {
  const lost = replay(capture).turns.filter((_, i, {length}) =>
    isLost(i, length),
  );
  return incoming(capture).filter(
    ({data, t}) =>
      !lost.some(
        ({packet}) => packet.data === data && Math.abs(packet.t - t) < 20,
      ),
  );
}

const withoutRuns = states =>
  states.filter((state, i) => state !== states[i - 1]);

test('all ten captures are there', () => {
  expect(captures).toHaveLength(10);
});

describe.each(captures)('$file', capture => {
  const connectedAt = capture.traffic.find(({data}) => data === 'connected').t;
  const whole = replay(capture);

  test('gives its moves', () => {
    const turns = whole.turns.filter(({packet}) => packet.t >= connectedAt);
    expect(movesOf(turns)).toEqual(
      expected(capture, 'MOVE').map(({move}) => move),
    );
  });

  test('is in each expected state at the time', () => {
    const states = capture.events.filter(
      ({event}) => event.type === 'FACELETS',
    );
    const cubeAt = time =>
      replay(
        capture,
        incoming(capture).filter(({t}) => t <= time),
      ).cube;
    expect(states.length).toBeGreaterThan(0);
    expect(withoutRuns(states.map(({t}) => cubeAt(t)))).toEqual(
      withoutRuns(states.map(({event}) => event.facelets)),
    );
  });

  test('sent only states that its turns lead to', () => {
    expect(whole.gaps).toBe(0);
    expect(whole.turns.filter(turn => turn.arrivalMs === null)).toEqual([]);
  });

  test('gives its battery', () => {
    expect(whole.batteries.at(-1)).toBe(
      expected(capture, 'BATTERY').at(-1).batteryLevel,
    );
  });

  test('is sent only bytes that the real cube was sent', () => {
    const {greeting, stateRequest, batteryRequest} = driverFor(capture);
    const ours = [...greeting, stateRequest, batteryRequest, ...whole.sent]
      .filter(request => request?.bytes)
      .map(
        ({channel, bytes}) => `${channel.characteristic} ${bytesToHex(bytes)}`,
      );
    const theirs = capture.traffic
      .filter(({op}) => op === 'write')
      .map(
        ({characteristic, data}) => `${characteristic} ${data.toLowerCase()}`,
      );
    expect(ours.length).toBeGreaterThan(0);
    expect(theirs).toEqual(expect.arrayContaining(ours));
  });

  test('gives the same turns with every packet repeated', () => {
    const twice = incoming(capture).flatMap(packet => [packet, packet]);
    expect(replay(capture, twice).turns).toEqual(whole.turns);
  });

  test('recovers a lost last turn from the state at rest', () => {
    const last = whole.turns.at(-1).packet;
    const packets = losing(capture, (i, count) => i === count - 1);
    // The capture cannot answer a request, so its own last state is played again.
    const state = incoming(capture).findLast(
      packet => replay(capture, [packet]).cube,
    );
    const again = [1, 2, 3, 4].map(i => ({
      ...state,
      t: Math.max(last.t, packets.at(-1).t) + 600 * i,
    }));
    const seen = replay(capture, [...packets, ...again]);
    expect(movesOf(seen.turns)).toEqual(movesOf(whole.turns));
    expect(seen.cube).toBe(whole.cube);
  });

  const depth = RECOVERS[capture.protocol.id] ?? 0;
  for (let run = 1; run <= depth; run++) {
    test(`recovers every turn when ${run} of each ${run + 1} packets are lost`, () => {
      const seen = replay(
        capture,
        losing(capture, (i, count) => (count - 1 - i) % (run + 1) > 0),
      );
      expect(movesOf(seen.turns)).toEqual(movesOf(whole.turns));
      expect(seen.gaps).toBe(0);
      expect(seen.cube).toBe(whole.cube);
    });
  }

  if (whole.turns[0].cubeMs !== null) {
    const duration = ({turns}) => timeTurns(turns.slice(-30)).at(-1);

    test('has a clock that agrees with the arrivals', () => {
      const byArrival =
        whole.turns.at(-1).arrivalMs - whole.turns.at(-30).arrivalMs;
      expect(Math.abs(duration(whole) - byArrival)).toBeLessThan(60);
    });

    test('is timed the same when its last turn arrives 3 s late', () => {
      const last = whole.turns.at(-1).packet;
      const late = incoming(capture).map(packet =>
        packet.t < last.t ? packet : {...packet, t: packet.t + 3000},
      );
      expect(
        Math.abs(duration(replay(capture, late)) - duration(whole)),
      ).toBeLessThan(10);
    });
  }

  if (/^(gan|moyu)/.test(capture.protocol.id)) {
    test('gives no state or turn under a wrong address', () => {
      const seen = replay(
        capture,
        undefined,
        driverFor(capture, '0123456789ab'),
      );
      expect([seen.states, seen.turns]).toEqual([[], []]);
    });
  }

  if (/^(moyu|qiyi)/.test(capture.protocol.id)) {
    test('has an address that follows from its name', () => {
      const advertisement = {
        id: '',
        name: capture.device.name,
        manufacturerData: new Uint8Array(),
      };
      expect(candidateMacs(advertisement)).toContain(
        parseMac(capture.device.mac),
      );
    });
  }
});

test('the two extra Giiker packets are a solved cube', () => {
  const giiker = captures.find(({protocol}) => protocol.id === 'giiker');
  const packets = readFileSync(`${folder}/SOURCES.md`, 'utf8').match(
    /(?<=`)[0-9a-f]{40}(?=`)/g,
  );
  expect(packets.map(data => replay(giiker, [{data, t: 0}]).cube)).toEqual([
    SOLVED_CUBE,
    SOLVED_CUBE,
  ]);
});

import fc from 'fast-check';
import {FACES, isValidCube, movesOf} from '../../../src/entities/Cube/model';
import {ganCipher} from '../../../src/features/SmartCube/model/protocols/gan/common';
import {moyuCipher} from '../../../src/features/SmartCube/model/protocols/moyu';
import {
  openQiyiFrame,
  sealQiyiFrame,
} from '../../../src/features/SmartCube/model/protocols/qiyiFrame';
import {candidateMacs} from '../../../src/features/SmartCube/model/protocols/registry';
import {FIRMWARES} from '../firmware';
import {createPuzzle} from '../puzzle';

jest.useFakeTimers();

/** Changes a packet beneath its encryption and checksum, to reach the parser. */
function alter(name, mac, packet, change) {
  if (/^(GAN|WCU)/.test(name)) {
    const cipher = name.startsWith('GAN')
      ? ganCipher(name, mac)
      : moyuCipher(mac);
    return cipher.encode(change(cipher.decode(packet)));
  }
  if (name.startsWith('QY')) {
    return sealQiyiFrame([...change(openQiyiFrame(packet).slice(2))]);
  }
  const bytes = change(packet.slice());
  if (name.startsWith('GoCube')) {
    bytes[bytes.length - 3] = bytes.slice(0, -3).reduce((a, b) => a + b);
  }
  return bytes;
}

function isSound(report) {
  switch (report.type) {
    case 'turn':
      return (
        FACES.includes(report.move.family) &&
        Number.isFinite(report.cubeMs ?? 0)
      );
    case 'state':
      return isValidCube(report.cube);
    case 'battery':
      return report.percent >= 0 && report.percent <= 100;
    default:
      return true;
  }
}

describe.each(FIRMWARES)('$name', firmware => {
  const {protocol, manufacturerData = new Uint8Array()} = firmware;
  const name = firmware.name.trim();
  const [mac] = candidateMacs({id: '', name, manufacturerData});
  const puzzle = createPuzzle();
  const {bytes: request} = protocol.createDriver({name, mac}).stateRequest;
  const state = request
    ? firmware.answer(request, puzzle.chip())
    : firmware.announce(puzzle.chip());
  const turns = movesOf("R R U'").map(move => {
    jest.advanceTimersByTime(100);
    puzzle.turn(move);
    return firmware.announce(puzzle.chip());
  });

  function reportsOf(packets) {
    const driver = protocol.createDriver({name, mac});
    return [state, ...packets].flatMap((bytes, i) =>
      protocol.notify.flatMap(channel =>
        driver.receive({channel, bytes, arrivalMs: i * 700}),
      ),
    );
  }

  test('survives random bytes', () => {
    const packet = fc.oneof(
      fc.uint8Array({maxLength: 120, size: 'max'}),
      ...[16, 20, 96].map(size =>
        fc.uint8Array({minLength: size, maxLength: size}),
      ),
    );
    const reports = reportsOf(fc.sample(packet, {seed: 1, numRuns: 5000}));
    expect(reports.filter(report => !isSound(report))).toEqual([]);
  });

  test('survives well-formed packets with random contents', () => {
    const damage = fc.tuple(
      fc.constantFrom(state, ...turns),
      fc.array(fc.tuple(fc.nat(95), fc.nat(255)), {maxLength: 4}),
    );
    const packets = fc
      .sample(damage, {seed: 1, numRuns: 2000})
      .map(([packet, edits]) =>
        alter(name, mac, packet, bytes => {
          edits.forEach(([at, byte]) => (bytes[at % bytes.length] = byte));
          return bytes;
        }),
      );
    expect(reportsOf(packets).filter(report => !isSound(report))).toEqual([]);
  });

  test('drops a repeated packet but not a repeated turn', () => {
    const reports = reportsOf(turns.flatMap(packet => [packet, packet]));
    expect(reports.flatMap(report => report.move ?? [])).toEqual(
      movesOf("R R U'"),
    );
  });
});

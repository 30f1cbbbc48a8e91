import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {createPacketDecoder} from '../../src/features/StackTimer/model';
import {createRunDetector} from '../../src/features/StackTimer/model/runDetector';
import {dataPath} from './dataPath';

const expected = JSON.parse(
  readFileSync(dataPath('stackmat', 'expected.json'), 'utf8'),
);
const files = Object.keys(expected);
const WHOLE_SOLVE = 'lg_lg65_d280.wav';

function decode(file, {chunk = 1024, invert = false, resampleTo = 0} = {}) {
  const wave = new WaveFile(readFileSync(dataPath('stackmat', file)));
  if (resampleTo && resampleTo !== wave.fmt.sampleRate) {
    wave.toSampleRate(resampleTo);
  }
  const channels = wave.getSamples(false, Int16Array);
  const recorded = Array.isArray(channels) ? channels[0] : channels;
  const samples = invert ? recorded.map(sample => ~sample) : recorded;
  const decoder = createPacketDecoder(wave.fmt.sampleRate);
  const packets = [];
  for (let at = 0; at < samples.length; at += chunk) {
    packets.push(...decoder.push(samples.subarray(at, at + chunk)));
  }
  return packets;
}

const label = ({status, timeMs}) => `${status}${timeMs}`;

test.each([
  ['as recorded', 0],
  ["at the app's sample rate", 44100],
])('at least 18 of the 22 recordings decode %s', (_, resampleTo) => {
  expect(files).toHaveLength(22);
  const decoded = files.filter(file => decode(file, {resampleTo}).length > 0);
  expect(decoded.length).toBeGreaterThanOrEqual(18);
});

test.each(files.filter(file => expected[file].packets.length > 0))(
  '%s gives every known packet and no other value',
  file => {
    const {packets, csTimer} = expected[file];
    const found = decode(file).map(label);
    expect(new Set(found)).toEqual(
      new Set([...packets, ...csTimer].map(label)),
    );
    expect(found.length).toBeGreaterThanOrEqual(
      Math.max(packets.length, csTimer.length),
    );
  },
);

test.each(files)('%s reads the same inverted and in any chunks', file => {
  const whole = decode(file, {chunk: Infinity});
  expect(decode(file, {chunk: 1})).toEqual(whole);
  expect(decode(file, {chunk: 333, invert: true})).toEqual(whole);
});

test('the whole-solve recording gives exactly one solve of 3.28', () => {
  const runs = createRunDetector();
  const events = decode(WHOLE_SOLVE).flatMap(
    ({timeMs}) => runs.read(timeMs, 0) ?? [],
  );
  expect(events).toEqual([
    {type: 'deviceStart', at: -120},
    {type: 'deviceStop', at: 0, timeMs: 3280},
  ]);
});

import fc from 'fast-check';
import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {
  CLEAN_LINE,
  packetSamples,
  textSamples,
} from '../../../../../dev/pretendStackTimer/signal';
import {createPacketDecoder} from '..';

const read = (...texts) => {
  const decoder = createPacketDecoder(CLEAN_LINE.sampleRate);
  return texts.flatMap(text => decoder.push(textSamples(text, CLEAN_LINE)));
};

function noise(seed) {
  const generator = xoroshiro128plus(seed);
  return () => unsafeUniformIntDistribution(-1000, 1000, generator) / 1000;
}

test.each([
  ['S00328M\n\r', {status: 'S', timeMs: 3280}],
  [' 032598[\n\r', {status: ' ', timeMs: 32598}],
  [' 14396W\n\r', {status: ' ', timeMs: 103960}],
  ['I959999r\r\n', {status: 'I', timeMs: 599999}],
  ['S00328M\n\xf3', {status: 'S', timeMs: 3280}],
])('reads %j', (text, packet) => {
  expect(read(text)).toEqual([packet]);
});

test.each([
  ['a wrong checksum', 'S00329M\n\r'],
  ['an unknown status', 'X00328M\n\r'],
  ['more than 59 seconds', 'S08320M\n\r'],
  ['no line end', 'S00328M'],
  ['a leading zero that became a space', '  32598[\n\r'],
])('refuses %s', (_, text) => {
  expect(read(text)).toEqual([]);
});

test('does not join the halves of two broken packets', () => {
  expect(read('S003', '28M\n\r')).toEqual([]);
});

test('reads any timer at any rate, level, polarity and chunk size', () => {
  const lines = fc.record({
    sampleRate: fc.constantFrom(8000, 11025, 16000, 22050, 44100, 48000),
    baud: fc.integer({min: 1186, max: 1220}),
    digits: fc.constantFrom(5, 6),
    gain: fc.constantFrom(0.02, -0.02, 0.5, -0.5, 3, -3),
  });
  const packets = fc.record({
    status: fc.constantFrom(...'ILRCAS '),
    timeMs: fc.integer({min: 0, max: 599_999}),
  });
  fc.assert(
    fc.property(
      lines,
      fc.array(packets, {minLength: 1, maxLength: 4}),
      fc.integer({min: 1, max: 9000}),
      (line, sent, chunk) => {
        const hiss = noise(chunk);
        const samples = Int16Array.from(
          sent.flatMap(packet => [...packetSamples(packet, line)]),
          sample => 0.9 * sample + 500 * line.gain * hiss(),
        );
        const decoder = createPacketDecoder(line.sampleRate);
        const received = [];
        for (let at = 0; at < samples.length; at += chunk) {
          received.push(...decoder.push(samples.subarray(at, at + chunk)));
        }
        expect(received).toEqual(
          sent.map(({status, timeMs}) => ({
            status,
            timeMs: line.digits === 5 ? timeMs - (timeMs % 10) : timeMs,
          })),
        );
      },
    ),
    {seed: 1200, numRuns: 300},
  );
});

describe('sound that is no timer', () => {
  const random = noise(7);
  const voice = second => {
    const phase = 2 * Math.PI * (140 * second + 9 * Math.sin(5 * second));
    const formant = 7 + 4 * Math.sin(11 * second);
    const sinceGlottalPulse = phase % (2 * Math.PI);
    return (
      Math.sin(formant * sinceGlottalPulse) *
      Math.exp(-sinceGlottalPulse / 2) *
      Math.sin(9 * second)
    );
  };

  test.each([
    ['silence', () => 0],
    ['loud noise', random],
    ['faint noise', () => random() / 5000],
    ['a tone at the bit rate', second => Math.sin(2 * Math.PI * 600 * second)],
    ['a voice', voice],
  ])('%s gives no packet, and a timer is read after it', (_, wave) => {
    const decoder = createPacketDecoder(16000);
    const sound = Int16Array.from(
      {length: 16000 * 20},
      (__, at) => 32000 * wave(at / 16000),
    );
    expect(decoder.push(sound)).toEqual([]);

    const packet = {status: 'I', timeMs: 0};
    const samples = packetSamples(packet, {...CLEAN_LINE, sampleRate: 16000});
    decoder.push(samples);
    expect(decoder.push(samples)).toEqual([packet]);
  });

  test('random bytes on the line give no packet', () => {
    fc.assert(
      fc.property(fc.uint8Array({minLength: 8, maxLength: 14}), bytes => {
        expect(read(String.fromCharCode(...bytes))).toEqual([]);
      }),
      {seed: 1200, numRuns: 200},
    );
  });
});

test.each([0, 4000, NaN, Infinity])('refuses a sample rate of %d', rate => {
  expect(() => createPacketDecoder(rate)).toThrow(RangeError);
});

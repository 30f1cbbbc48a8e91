import {checksumOf, type Packet} from '../../src/features/StackTimer/model';

interface Line {
  sampleRate: number;
  baud: number;
  /** 5 for a timer that shows hundredths, 6 for thousandths. */
  digits: 5 | 6;
  /** The peak as a share of full scale: negative inverts the signal, and beyond 1 it clips. */
  gain: number;
}

export const CLEAN_LINE: Line = {
  sampleRate: 44100,
  baud: 1200,
  digits: 6,
  gain: 0.5,
};

export const PACKET_PERIOD_MS = 120;
/** How quickly a microphone input lets a steady level fall back to zero. */
const COUPLING_SECONDS = 0.002;

function packetText({status, timeMs}: Packet, digits: 5 | 6): string {
  const minutes = Math.floor(timeMs / 60_000);
  const rest = String(timeMs % 60_000).padStart(5, '0');
  const shown = `${minutes}${rest}`.slice(0, digits);
  return `${status}${shown}${checksumOf(shown)}\n\r`;
}

/** One packet period as a phone records it: the text, then an idle line. */
export function textSamples(text: string, line: Line): Int16Array {
  const bits = [...text].flatMap(character => {
    const frame = (character.charCodeAt(0) << 1) | (1 << 9);
    return Array.from({length: 10}, (_, bit) => (frame >> bit) & 1);
  });
  const decay = Math.exp(-1 / (COUPLING_SECONDS * line.sampleRate));
  const length = Math.round((line.sampleRate * PACKET_PERIOD_MS) / 1000);
  let level = 1;
  let coupled = 0;
  return Int16Array.from({length}, (_, sample) => {
    const bit = bits[Math.floor((sample * line.baud) / line.sampleRate)] ?? 1;
    coupled = coupled * decay + level - bit;
    level = bit;
    return Math.max(-1, Math.min(1, coupled * line.gain)) * 0x7fff;
  });
}

export function packetSamples(packet: Packet, line: Line): Int16Array {
  return textSamples(packetText(packet, line.digits), line);
}

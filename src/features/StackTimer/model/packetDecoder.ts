import {createEdgeDetector, IDLE_BITS, type EdgeTuning} from './edgeDetector';
import {LONGEST_PACKET, parsePacket, type Packet} from './packet';
import {textEndingAtLastEdge} from './serialText';

export interface PacketDecoder {
  /** Takes mono audio in chunks of any size and gives the packets that end in this one. */
  push(samples: Int16Array): Packet[];
}

/** Nominally 1200; real timers run from 1186 to 1220. */
const BAUD = 1205;
const LOWEST_SAMPLE_RATE = 8000;

/** Phones distort the signal differently, and the checksum tells which reading holds. */
const TUNINGS: readonly EdgeTuning[] = [
  {slope: 0.4, threshold: 0.35},
  {slope: 0, threshold: 0.2},
];

export function createPacketDecoder(sampleRate: number): PacketDecoder {
  if (!Number.isFinite(sampleRate) || sampleRate < LOWEST_SAMPLE_RATE) {
    throw new RangeError(
      `A stack timer needs at least ${LOWEST_SAMPLE_RATE} samples a second, not ${sampleRate}.`,
    );
  }
  const samplesPerBit = sampleRate / BAUD;
  const readings: {packet: Packet; endAt: number}[] = [];
  let lastEndAt = -Infinity;

  function read(edges: readonly number[]): void {
    const packet = parsePacket(
      textEndingAtLastEdge(edges, samplesPerBit, LONGEST_PACKET),
    );
    if (packet) {
      readings.push({packet, endAt: edges[edges.length - 1]});
    }
  }

  const detectors = TUNINGS.map(tuning =>
    createEdgeDetector(samplesPerBit, tuning, read),
  );

  return {
    push(samples) {
      detectors.forEach(detect => detect(samples));
      readings.sort((a, b) => a.endAt - b.endAt);
      const packets: Packet[] = [];
      for (const {packet, endAt} of readings.splice(0)) {
        // A packet given twice would look like a timer that has stopped.
        if (endAt - lastEndAt > 2 * IDLE_BITS * samplesPerBit) {
          packets.push(packet);
          lastEndAt = endAt;
        }
      }
      return packets;
    },
  };
}

/** Idle, left hand, right hand, both hands, ready, running (a space), stopped. */
type PacketStatus = 'I' | 'L' | 'R' | 'C' | 'A' | ' ' | 'S';

export interface Packet {
  status: PacketStatus;
  timeMs: number;
}

/** Up to the first of its two line ends; the second often arrives mangled. */
export const LONGEST_PACKET = 9;

// One flipped bit turns a leading 0 into a space and leaves the checksum true,
// so a status that follows another status is refused.
const PACKET = /^[^ILRCAS ]?([ILRCAS ])(\d)([0-5]\d)(\d{2,3})(.)[\n\r]$/;

export function checksumOf(digits: string): string {
  return String.fromCharCode(
    [...digits].reduce((sum, digit) => sum + Number(digit), 64),
  );
}

export function parsePacket(text: string): Packet | null {
  const match = PACKET.exec(text);
  if (!match) {
    return null;
  }
  const [, status, minutes, seconds, fraction, checksum] = match;
  if (checksum !== checksumOf(minutes + seconds + fraction)) {
    return null;
  }
  return {
    status: status as PacketStatus,
    timeMs:
      Number(minutes) * 60_000 + Number(seconds + fraction.padEnd(3, '0')),
  };
}

import {effectiveMs, isUnstarted, type SolveResult} from './solve';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 12.34, 1:02.50 or 1:00:00.00, truncated; DNF for Infinity; – for null. */
export function formatTime(ms: number | null): string {
  if (ms === null) {
    return '–';
  }
  if (ms === Infinity) {
    return 'DNF';
  }
  const hundredths = twoDigits(Math.floor(ms / 10) % 100);
  const seconds = Math.floor(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) {
    return `${seconds}.${hundredths}`;
  }
  const lead = hours === 0 ? minutes : `${hours}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}.${hundredths}`;
}

/** 12.34, 14.34+ with the two seconds added, or DNF(12.34). */
export function formatResult(result: SolveResult): string {
  if (result.penalty === 'dnf') {
    return isUnstarted(result) ? 'DNF' : `DNF(${formatTime(result.timeMs)})`;
  }
  const mark = result.penalty === 'plus2' ? '+' : '';
  return formatTime(effectiveMs(result)) + mark;
}

const TYPED_TIME = /^(?:(?:(\d+):)?(\d+):)?(\d*)(?:[.,](\d{0,3}))?\s*s?$/i;
/** A number pad has no colon, so 1.02.50 stands for 1:02.50. */
const DOTTED_MINUTES = /^(\d+)[.,](?=\d\d[.,]\d)/;

/** Reads 12.34, 12,34 or 1:02.50 as ms. Null when the text is not a time. */
export function parseTime(text: string): number | null {
  const match = TYPED_TIME.exec(
    text.normalize('NFKC').trim().replace(DOTTED_MINUTES, '$1:'),
  );
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds, fraction = ''] = match;
  const isClockPart = (part: string): boolean => /^[0-5]?\d$/.test(part);
  if (
    seconds + fraction === '' ||
    (minutes && !isClockPart(seconds)) ||
    (hours && !isClockPart(minutes))
  ) {
    return null;
  }
  const wholeSeconds =
    (Number(hours ?? 0) * 60 + Number(minutes ?? 0)) * 60 + Number(seconds);
  return wholeSeconds * 1000 + Number(fraction.padEnd(3, '0'));
}

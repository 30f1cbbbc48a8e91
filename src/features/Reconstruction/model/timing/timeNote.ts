/** A phase's duration, and the part of it spent on recognition if known. */
export interface Split {
  readonly durationMs: number;
  readonly recognitionMs: number | null;
}

const TIME_NOTE = /\((?:(\d{1,5}\.\d{3}) \+ )?(\d{1,5}\.\d{3}) s\)/g;

function seconds(ms: number): string {
  return (ms / 1000).toFixed(3);
}

function milliseconds(text: string): number {
  return Math.round(Number(text) * 1000);
}

/** `(1.250 s)`, or recognition and execution as `(0.400 + 0.850 s)`. */
export function formatTimeNote({durationMs, recognitionMs}: Split): string {
  return recognitionMs === null
    ? `(${seconds(durationMs)} s)`
    : `(${seconds(recognitionMs)} + ${seconds(durationMs - recognitionMs)} s)`;
}

export function readTimeNotes(text: string): Split[] {
  if (!text.includes(' s)')) {
    return [];
  }
  return Array.from(text.matchAll(TIME_NOTE), ([, recognition, rest]) => {
    const recognitionMs = recognition ? milliseconds(recognition) : null;
    return {
      durationMs: (recognitionMs ?? 0) + milliseconds(rest),
      recognitionMs,
    };
  });
}

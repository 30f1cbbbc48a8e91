import type {Reader} from '../../../../shared/database';
import {
  comparePlaces,
  COUNTED,
  END,
  NEWEST_FIRST,
  OLDEST_FIRST,
  START,
  type Place,
  type Span,
} from './places';
import {REACH} from './rolling';

async function startOfBlockAt(
  reader: Reader,
  sessionId: string,
  {createdAt, id}: Place,
): Promise<Place> {
  const block = await reader.get<Place>(
    `SELECT createdAt, id FROM solveBlocks
     WHERE sessionId = ? AND (createdAt, id) <= (?, ?) ${NEWEST_FIRST} LIMIT 1`,
    [sessionId, createdAt, id],
  );
  return block ?? START;
}

/** The start of the first block with no average that reaches back to `place`. */
async function firstBlockOutOfReach(
  reader: Reader,
  sessionId: string,
  place: Place,
): Promise<Place> {
  const after = 'sessionId = ? AND (createdAt, id) > (?, ?)';
  const lastReached = await reader.get<Place>(
    `SELECT createdAt, id FROM solves
     WHERE ${after} AND ${COUNTED} ${OLDEST_FIRST} LIMIT 1 OFFSET ?`,
    [sessionId, place.createdAt, place.id, REACH - 1],
  );
  const block =
    lastReached &&
    (await reader.get<Place>(
      `SELECT createdAt, id FROM solveBlocks
       WHERE ${after} ${OLDEST_FIRST} LIMIT 1`,
      [sessionId, lastReached.createdAt, lastReached.id],
    ));
  return block ?? END;
}

/** The runs of whole blocks that changes at these places have made stale. */
export async function staleSpans(
  reader: Reader,
  sessionId: string,
  changed: readonly Place[],
): Promise<Span[]> {
  const places = [...changed].sort(comparePlaces);
  const spans: Span[] = [];

  for (let at = 0; at < places.length; at++) {
    const from = await startOfBlockAt(reader, sessionId, places[at]);
    let until: Place;
    let asked: number;
    // A later change inside the span may reach beyond its end.
    do {
      asked = at;
      until = await firstBlockOutOfReach(reader, sessionId, places[at]);
      while (
        at + 1 < places.length &&
        comparePlaces(places[at + 1], until) < 0
      ) {
        at++;
      }
    } while (at > asked);
    spans.push({sessionId, from, until});
  }
  return spans;
}

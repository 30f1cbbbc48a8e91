import {useMemo, useState} from 'react';
import {useMovesInput, type MovesInput} from '../../../entities/Cube';
import {
  applyMoves,
  parseMoves,
  type Cube,
  type NotationError,
} from '../../../entities/Cube/model';
import type {Solve} from '../../../entities/Solve/model';
import {
  readableStart,
  useReconstruction,
  type Reconstruction,
} from '../../../features/Reconstruction';

export interface Draft {
  text: string;
  input: MovesInput;
  error: NotationError | null;
  /** Of the text as far as it can be read. */
  result: Reconstruction;
  cubeAtCursor: Cube;
}

export function useDraft(solve: Solve): Draft {
  const [text, setText] = useState(solve.moves ?? '');
  const input = useMovesInput(text, setText);
  const parsed = useMemo(() => parseMoves(text), [text]);
  const result = useReconstruction(
    solve,
    parsed.ok ? text : readableStart(text),
  );
  const soFar = useReconstruction(solve, readableStart(input.textBeforeCursor));

  return {
    text,
    input,
    error: parsed.ok ? null : parsed.error,
    result,
    cubeAtCursor: applyMoves(soFar.start, soFar.moves),
  };
}

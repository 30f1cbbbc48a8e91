import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSolveActions} from '../../../entities/Solve';
import type {Solve} from '../../../entities/Solve/model';
import {storedPhases} from '../../../features/Reconstruction';
import type {Draft} from './useDraft';

export type Question = 'unfinished' | 'remove';

interface Saving {
  isUnsaved: boolean;
  save(): void;
  /** What to ask before saving goes ahead. */
  question: Question | null;
  answer(isYes: boolean): void;
}

export function useSaving(solve: Solve, draft: Draft): Saving {
  const navigation = useNavigation();
  const {edit} = useSolveActions();
  const [question, setQuestion] = useState<Question | null>(null);
  const [isSaved, setSaved] = useState(false);
  const {result, error, input} = draft;
  const moves = draft.text.trim();
  const isChanged = moves !== (solve.moves ?? '').trim();

  // Leaves only after the render that lifts the guard on unsaved typing.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function store(): Promise<void> {
    const changes: Partial<Solve> =
      moves === ''
        ? {moves: null, phases: null, splitsMs: null}
        : {
            moves,
            phases: storedPhases(result),
            incomplete: solve.incomplete && !result.solved,
          };
    setSaved(await edit(solve.id, changes));
  }

  function save(): void {
    if (error) {
      input.select(error);
    } else if (!isChanged) {
      navigation.goBack();
    } else if (result.solved) {
      store();
    } else {
      setQuestion(moves === '' ? 'remove' : 'unfinished');
    }
  }

  function answer(isYes: boolean): void {
    setQuestion(null);
    if (isYes) {
      store();
    }
  }

  return {isUnsaved: isChanged && !isSaved, save, question, answer};
}

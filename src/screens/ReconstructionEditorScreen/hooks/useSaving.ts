import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSolveActions} from '../../../entities/Solve';
import type {Solve} from '../../../entities/Solve/model';
import {storedPhases} from '../../../features/Reconstruction';
import type {Draft} from './useDraft';

export interface Question {
  topic: 'discard' | 'unfinished' | 'remove';
  confirm(): void;
}

interface Saving {
  save(): void;
  /** What to ask before saving or leaving goes ahead. */
  question: Question | null;
  closeQuestion(): void;
}

export function useSaving(solve: Solve, draft: Draft): Saving {
  const navigation = useNavigation();
  const {edit} = useSolveActions();
  const [question, setQuestion] = useState<Question | null>(null);
  const [isSaved, setSaved] = useState(false);
  const {result, error, input} = draft;
  const moves = draft.text.trim();
  const isChanged = moves !== (solve.moves ?? '').trim();

  usePreventRemove(isChanged && !isSaved, ({data}) =>
    setQuestion({
      topic: 'discard',
      confirm: () => navigation.dispatch(data.action),
    }),
  );

  // Leaves only after the render that lifts the guard above.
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
      setQuestion({
        topic: moves === '' ? 'remove' : 'unfinished',
        confirm: store,
      });
    }
  }

  return {save, question, closeQuestion: () => setQuestion(null)};
}

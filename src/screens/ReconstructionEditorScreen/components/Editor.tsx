import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoveKeypad, useNotationError} from '../../../entities/Cube';
import type {Solve} from '../../../entities/Solve/model';
import {LivePreview} from '../../../features/Reconstruction';
import {Button, LeaveGuard, Text, TextField} from '../../../shared/ui';
import {useDraft} from '../hooks/useDraft';
import {useSaving} from '../hooks/useSaving';
import {useStyles} from '../styles';
import {KeypadLayout} from './KeypadLayout';
import {SaveQuestion} from './SaveQuestion';

export function Editor({solve}: {solve: Solve}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const explain = useNotationError();
  const draft = useDraft(solve);
  const {isUnsaved, save, question, answer} = useSaving(solve, draft);

  useLayoutEffect(() => {
    const headerRight = (): ReactElement => (
      <Button
        label={t('common.save')}
        style={styles.save}
        onPress={save}
        testID="editor-save"
      />
    );
    navigation.setOptions({headerRight});
  }, [navigation, save, styles, t]);

  return (
    <KeypadLayout keypad={<MoveKeypad input={draft.input} />}>
      <LivePreview result={draft.result} cube={draft.cubeAtCursor} />
      <TextField
        mono
        multiline
        grow
        label={t('editor.moves')}
        placeholder={t('editor.placeholder')}
        hint={solve.moves?.includes('@') ? t('editor.recorded') : undefined}
        error={draft.error && explain(draft.error)}
        style={styles.moves}
        testID="editor-moves"
        {...draft.input.fieldProps}
      />
      <Text variant="monoSmall" tone="muted" selectable>
        {solve.startState
          ? t('reconstruction.otherStart')
          : `${t('reconstruction.scramble')}: ${solve.scramble}`}
      </Text>
      {question && <SaveQuestion question={question} onAnswer={answer} />}
      <LeaveGuard when={isUnsaved} />
    </KeypadLayout>
  );
}

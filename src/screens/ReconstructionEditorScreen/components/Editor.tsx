import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoveKeypad, useNotationError} from '../../../entities/Cube';
import type {Solve} from '../../../entities/Solve/model';
import {LivePreview} from '../../../features/Reconstruction';
import {Button, Screen, Text, TextField} from '../../../shared/ui';
import {useDraft} from '../hooks/useDraft';
import {useSaving} from '../hooks/useSaving';
import {useStyles} from '../styles';
import {QuestionDialog} from './QuestionDialog';

export function Editor({solve}: {solve: Solve}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const explain = useNotationError();
  const draft = useDraft(solve);
  const {save, question, closeQuestion} = useSaving(solve, draft);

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
    <Screen footer={<MoveKeypad input={draft.input} />}>
      <LivePreview result={draft.result} cube={draft.cubeAtCursor} />
      <TextField
        mono
        multiline
        grow
        label={t('editor.moves')}
        placeholder={t('editor.placeholder')}
        error={draft.error && explain(draft.error)}
        testID="editor-moves"
        {...draft.input.fieldProps}
      />
      <Text variant="monoSmall" tone="muted" selectable>
        {solve.startState
          ? t('reconstruction.otherStart')
          : `${t('reconstruction.scramble')}: ${solve.scramble}`}
      </Text>
      {question && (
        <QuestionDialog question={question} onClose={closeQuestion} />
      )}
    </Screen>
  );
}

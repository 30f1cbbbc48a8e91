import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSolveActions} from '../../../entities/Solve';
import {MAX_COMMENT_LENGTH, type Solve} from '../../../entities/Solve/model';
import {Dialog, TextField} from '../../../shared/ui';
import {useStyles} from '../styles';

interface Props {
  solve: Solve;
  onClose(): void;
}

export function CommentDialog({solve, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {edit} = useSolveActions();
  const [text, setText] = useState(solve.comment);
  const [hasFailed, setFailed] = useState(false);

  async function save(): Promise<void> {
    const comment = text.trim();
    if (comment === solve.comment || (await edit(solve.id, {comment}))) {
      onClose();
    } else {
      setFailed(true);
    }
  }

  return (
    <Dialog
      title={t('solveDetail.comment')}
      onDismiss={save}
      actions={[
        {label: t('common.cancel'), onPress: onClose},
        {label: t('common.save'), kind: 'filled', onPress: save},
      ]}>
      <TextField
        autoFocus
        multiline
        label={t('solveDetail.commentLabel')}
        hint={`${text.length} / ${MAX_COMMENT_LENGTH}`}
        error={hasFailed ? t('common.saveFailed') : null}
        maxLength={MAX_COMMENT_LENGTH}
        style={styles.commentField}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}

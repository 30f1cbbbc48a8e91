import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {caseName, type CaseProgress} from '../../../entities/Algorithm/model';
import {MovesField} from '../../../entities/Cube';
import {parseMoves} from '../../../entities/Cube/model';
import {useWrite} from '../../../shared/api';
import {Button, Dialog, LeaveGuard} from '../../../shared/ui';
import {chooseAlg, fitAlg, MOST_ALG_MOVES} from '../model';

/** A button that opens the form. Closing the form keeps what was typed. */
export function OwnAlgForm({progress}: {progress: CaseProgress}): ReactElement {
  const {t} = useTranslation();
  const write = useWrite();
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const close = (): void => setOpen(false);

  function edit(changed: string): void {
    setText(changed);
    setError(undefined);
  }

  async function save(): Promise<void> {
    const parsed = parseMoves(text);
    if (!parsed.ok) {
      return;
    }
    const fitted = fitAlg(progress, parsed.moves);
    if (!fitted.ok) {
      setError(
        t(`algorithms.problems.${fitted.problem}`, {
          name: caseName(progress.algCase),
          other: 'solves' in fitted ? caseName(fitted.solves) : '',
          limit: MOST_ALG_MOVES,
        }),
      );
    } else if (await write(tx => chooseAlg(tx, progress.algCase, fitted.alg))) {
      edit('');
      close();
    } else {
      // The toast that says so is behind the dialog.
      setError(t('common.saveFailed'));
    }
  }

  return (
    <>
      <Button
        kind="tonal"
        icon="plus"
        label={t('algorithms.add')}
        onPress={() => setOpen(true)}
      />
      <LeaveGuard when={text.trim() !== ''} />
      {isOpen && (
        <Dialog
          title={caseName(progress.algCase)}
          onDismiss={close}
          actions={[
            {label: t('common.cancel'), onPress: close},
            {label: t('common.save'), kind: 'filled', onPress: save},
          ]}>
          <MovesField
            autoFocus
            label={t('algorithms.yourAlg')}
            hint={t('algorithms.addHint')}
            value={text}
            error={error}
            onChangeText={edit}
          />
        </Dialog>
      )}
    </>
  );
}

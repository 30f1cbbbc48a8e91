import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTime, isMisfire, parseTime} from '../../../entities/Solve/model';
import {Dialog, TextField} from '../../../shared/ui';

interface Props {
  onSave(timeMs: number): void;
  onClose(): void;
}

/** Other timers read 1234 as 12.34, so bare digits could mean either. */
const BARE_DIGITS = /^\s*\d{3,}\s*$/;

export function TypedTimeDialog({onSave, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const timeMs = parseTime(text);

  function save(): void {
    if (timeMs === null) {
      setError(t('timer.typed.notATime'));
    } else if (BARE_DIGITS.test(text)) {
      setError(t('timer.typed.needsSeparator'));
    } else if (isMisfire(timeMs)) {
      setError(t('timer.typed.outOfRange'));
    } else {
      onSave(timeMs);
      onClose();
    }
  }

  return (
    <Dialog
      title={t('timer.typed.title')}
      onDismiss={onClose}
      actions={[
        {label: t('common.cancel'), onPress: onClose},
        {label: t('common.save'), kind: 'filled', onPress: save},
      ]}>
      <TextField
        mono
        autoFocus
        autoCorrect={false}
        maxLength={16}
        keyboardType="decimal-pad"
        label={t('timer.typed.label')}
        hint={t('timer.typed.hint')}
        placeholder={formatTime(0)}
        error={error}
        value={text}
        onChangeText={typed => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

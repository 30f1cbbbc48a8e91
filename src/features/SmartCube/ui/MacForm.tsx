import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, TextField} from '../../../shared/ui';
import {parseMac, type Mac} from '../model';

interface Props {
  /** Hidden while the address is tried, the form keeps what was typed. */
  isShown: boolean;
  onSubmit(mac: Mac): void;
}

export function MacForm({isShown, onSubmit}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState<string | null>(null);
  const mac = parseMac(text);
  const error = t(mac ? 'smartCube.mac.wrong' : 'smartCube.mac.invalid');

  function submit(): void {
    setSubmitted(text);
    if (mac) {
      onSubmit(mac);
    }
  }

  return isShown ? (
    <>
      <TextField
        mono
        label={t('smartCube.mac.label')}
        placeholder="AB:12:34:56:78:9A"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={submitted === text ? error : null}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t('smartCube.pair')} onPress={submit} />
    </>
  ) : null;
}

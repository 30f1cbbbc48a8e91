import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, Notice, Row, Text, type IconName} from '../../../shared/ui';
import {useAccountAction} from '../hooks/useAccountAction';

interface Props {
  title: string;
  icon: IconName;
  message: string;
  /** True for what can't be undone. */
  destructive?: boolean;
  action(): Promise<void>;
  testID: string;
}

/** A row that asks before it acts, and shows in its dialog why it could not. */
export function ConfirmedRow({
  title,
  icon,
  message,
  destructive,
  action,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const {busy, error, run, setError} = useAccountAction();

  function dismiss(): void {
    if (!busy) {
      setAsking(false);
      setError(null);
    }
  }

  return (
    <>
      <Row
        title={title}
        icon={icon}
        onPress={() => setAsking(true)}
        testID={testID}
      />
      {isAsking && (
        <Dialog
          title={title}
          onDismiss={dismiss}
          actions={[
            {label: t('common.cancel'), disabled: busy, onPress: dismiss},
            {
              label: destructive ? t('common.delete') : title,
              kind: destructive ? 'danger' : 'tonal',
              busy,
              onPress: () => run(action),
              testID: `${testID}-confirm`,
            },
          ]}>
          <Text>{message}</Text>
          {error && <Notice tone="danger" text={error} />}
        </Dialog>
      )}
    </>
  );
}

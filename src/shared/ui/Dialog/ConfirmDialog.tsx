import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../Text/Text';
import {Dialog} from './Dialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that can't be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  busy,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={[
        {label: t('common.cancel'), disabled: busy, onPress: onCancel},
        {label: confirmLabel, kind: 'danger', busy, onPress: onConfirm},
      ]}>
      <Text>{message}</Text>
    </Dialog>
  );
}

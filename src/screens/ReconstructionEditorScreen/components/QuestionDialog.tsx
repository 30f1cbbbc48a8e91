import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, Text} from '../../../shared/ui';
import type {Question} from '../hooks/useSaving';

interface Props {
  question: Question;
  onClose(): void;
}

export function QuestionDialog({
  question: {topic, confirm},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t(`editor.${topic}.title`)}
      onDismiss={onClose}
      actions={[
        {label: t('editor.keepEditing'), onPress: onClose},
        {
          label: t(`editor.${topic}.confirm`),
          kind: topic === 'unfinished' ? 'filled' : 'danger',
          onPress() {
            onClose();
            confirm();
          },
        },
      ]}>
      <Text>{t(`editor.${topic}.message`)}</Text>
    </Dialog>
  );
}

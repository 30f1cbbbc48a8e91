import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, Text} from '../../../shared/ui';
import type {Question} from '../hooks/useSaving';

interface Props {
  question: Question;
  onAnswer(isYes: boolean): void;
}

export function SaveQuestion({question, onAnswer}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t(`editor.${question}.title`)}
      onDismiss={() => onAnswer(false)}
      actions={[
        {label: t('editor.keepEditing'), onPress: () => onAnswer(false)},
        {
          label: t(`editor.${question}.confirm`),
          kind: question === 'remove' ? 'danger' : 'filled',
          onPress: () => onAnswer(true),
        },
      ]}>
      <Text>{t(`editor.${question}.message`)}</Text>
    </Dialog>
  );
}

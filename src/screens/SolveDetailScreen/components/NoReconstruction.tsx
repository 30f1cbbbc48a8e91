import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotationError} from '../../../entities/Cube';
import {isSolved} from '../../../entities/Cube/model';
import type {Reconstruction} from '../../../features/Reconstruction';
import {Button, Card, Notice, Text} from '../../../shared/ui';

interface Props {
  result: Reconstruction;
  onEdit(): void;
}

/** Invites the cuber to enter or mend the moves, or says why they can't. */
export function NoReconstruction({
  result: {error, start},
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const explain = useNotationError();

  if (error?.field === 'scramble' || isSolved(start)) {
    return <Notice text={t('solveDetail.noScramble')} />;
  }
  return (
    <Card title={t('reconstruction.title')}>
      {error ? (
        <Notice tone="danger" text={explain(error)} />
      ) : (
        <Text tone="muted">{t('solveDetail.noMoves')}</Text>
      )}
      <Button
        icon="pencil-outline"
        label={t(error ? 'reconstruction.edit' : 'solveDetail.enterMoves')}
        onPress={onEdit}
        testID="edit-reconstruction"
      />
    </Card>
  );
}

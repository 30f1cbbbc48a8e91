import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseMoves} from '../../../entities/Cube/model';
import {
  PredictedCases,
  useCrossColour,
  WrongCross,
} from '../../../features/CfopTools';
import {predictCases} from '../../../features/CfopTools/model';
import {EmptyState} from '../../../shared/ui';

interface Props {
  scramble: string;
  crossMoves: string;
}

export function Outcome({scramble, crossMoves}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [colour, setColour] = useCrossColour();
  const [scrambling, crossing] = [scramble, crossMoves].map(parseMoves);

  if (!scrambling.ok || !crossing.ok || scrambling.moves.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('cfop.enterCross')}
        message={t('cfop.predictorEmpty')}
      />
    );
  }
  if (!colour) {
    return null;
  }
  const result = predictCases(scrambling.moves, crossing.moves, colour);
  return result.hasCross ? (
    <PredictedCases prediction={result} colour={colour} />
  ) : (
    <WrongCross missing={result} colour={colour} onChangeColour={setColour} />
  );
}

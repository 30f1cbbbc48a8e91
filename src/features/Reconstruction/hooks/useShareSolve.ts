import {useTranslation} from 'react-i18next';
import {formatResult, type Solve} from '../../../entities/Solve/model';
import {useServices} from '../../../shared/api';
import {useToast} from '../../../shared/ui';
import {shareText, type Reconstruction} from '../model';
import {formatTps} from '../model/review/figures';
import {usePhaseWords} from './usePhaseWords';

/** Opens the share sheet with the solve as commented text. */
export function useShareSolve(
  solve: Solve,
  result: Reconstruction,
): () => Promise<void> {
  const {t} = useTranslation();
  const {textSharing} = useServices();
  const toast = useToast();
  const words = usePhaseWords();

  return () => {
    const pace = t('reconstruction.pace', {
      stm: result.stm,
      tps: formatTps(result.tps),
    });
    const text = shareText(result, {
      heading: [
        `${formatResult(solve)} · ${pace}`,
        `${t('reconstruction.scramble')}: ${solve.scramble}`,
        ...(solve.startState ? [t('reconstruction.otherStart')] : []),
      ],
      inspection: t('reconstruction.inspection'),
      unfinished: t('reconstruction.cases.unfinished'),
      describe: words.both,
    });
    return textSharing
      .share(text)
      .catch(() => toast(t('reconstruction.shareFailed')));
  };
}

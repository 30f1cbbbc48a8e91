import {useTranslation} from 'react-i18next';
import type {Colour} from '../../../entities/Cube/model';
import type {PhaseCase} from '../model';
import type {PhaseLine} from '../model/review/breakdown';

type Named = Pick<PhaseLine, 'name' | 'case'>;

export interface PhaseWords {
  /** "F2L 2", or "XCross" for a cross that took a pair with it. */
  name(phase: Named): string;
  /** What it solved: "Green-Red", "Case 27", "T perm". */
  solved(phaseCase: PhaseCase | undefined): string;
  both(phase: Named): string;
}

export function usePhaseWords(): PhaseWords {
  const {t} = useTranslation();
  const colour = (which: Colour): string => t(`cube.colours.${which}`);

  const name: PhaseWords['name'] = phase =>
    phase.case?.kind === 'cross' && phase.case.pairs > 0
      ? `${'X'.repeat(phase.case.pairs)}Cross`
      : t(`reconstruction.phases.${phase.name}`);

  const solved: PhaseWords['solved'] = phaseCase => {
    switch (phaseCase?.kind) {
      case undefined:
        return t('reconstruction.cases.unfinished');
      case 'skip':
        return t('reconstruction.cases.skip');
      case 'cross':
        return colour(phaseCase.colour);
      case 'pair':
        return phaseCase.colours.map(colour).join('-');
      case 'oll':
      case 'pll':
        return t(`reconstruction.cases.${phaseCase.kind}`, {
          code: phaseCase.code,
        });
    }
  };

  return {name, solved, both: phase => `${name(phase)}: ${solved(phase.case)}`};
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Colour} from '../../../entities/Cube/model';
import {Notice} from '../../../shared/ui';
import type {MissingCross} from '../model';

interface Props {
  missing: MissingCross;
  colour: Colour;
  onChangeColour(colour: Colour): void;
}

export function WrongCross({
  missing,
  colour,
  onChangeColour,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {wrongEdges, madeInstead} = missing;
  const nameOf = (side: Colour): string => t(`cube.colours.${side}`);
  const edges = wrongEdges.map(side => `${nameOf(colour)}–${nameOf(side)}`);

  return (
    <>
      <Notice
        tone="warning"
        text={t('cfop.wrongEdges', {
          count: edges.length,
          edges: edges.join(', '),
        })}
        testID="wrong-edges"
      />
      {madeInstead && (
        <Notice
          text={t('cfop.otherCross', {colour: nameOf(madeInstead)})}
          action={{
            label: t('cfop.useOtherCross'),
            onPress: () => onChangeColour(madeInstead),
          }}
        />
      )}
    </>
  );
}

import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {useTheme} from '../../../shared/ui';
import {CubePicture, CubeView} from '../../Cube';
import {caseName, type AlgCase} from '../model';
import {diagramOf} from '../model/diagram';
import {drawArrow, drawTopLayer, TOP_LAYER_SIZE} from './drawTopLayer';

interface Props {
  algCase: AlgCase;
  /** The height is the same. */
  width: number;
}

function Diagram({algCase, width}: Props): ReactElement {
  const {t} = useTranslation();
  const {outline} = useTheme().colors.stickers;
  const {cube, arrows} = diagramOf(algCase);
  const label = t('algorithms.diagram', {name: caseName(algCase)});

  return algCase.set === 'f2l' ? (
    <CubeView cube={cube} width={width} label={label} />
  ) : (
    <CubePicture
      drawings={[drawTopLayer(cube)]}
      size={TOP_LAYER_SIZE}
      width={width}
      label={label}>
      {arrows.length > 0 && (
        <Path d={arrows.map(drawArrow).join('')} fill={outline} />
      )}
    </CubePicture>
  );
}

export const CaseDiagram = memo(Diagram);

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sticker} from '../../../entities/Cube';
import {
  formatMoves,
  type Colour,
  type Move,
} from '../../../entities/Cube/model';
import {Text} from '../../../shared/ui';
import {useStyles} from './Results.styles';

interface Props {
  bottom: Colour;
  front: Colour;
  rotation: readonly Move[];
}

/** How to hold the cube, and the rotation that gets it there. */
export function Holding({rotation, ...colours}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.holding} testID="holding">
      {(['bottom', 'front'] as const).map(side => (
        <View key={side}>
          <Text variant="caption" tone="muted">
            {t(`cfop.${side}`)}
          </Text>
          <View style={styles.named}>
            <Sticker colour={colours[side]} />
            <Text variant="label">{t(`cube.colours.${colours[side]}`)}</Text>
          </View>
        </View>
      ))}
      {rotation.length > 0 && (
        <View>
          <Text variant="caption" tone="muted">
            {t('cfop.rotation')}
          </Text>
          <Text variant="mono">{formatMoves(rotation)}</Text>
        </View>
      )}
    </View>
  );
}

import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {caseName, type AlgCase} from '../../../entities/Algorithm/model';
import {Sticker} from '../../../entities/Cube';
import {
  formatMoves,
  type Colour,
  type Move,
} from '../../../entities/Cube/model';
import {Text} from '../../../shared/ui';
import {useStyles} from './Results.styles';

interface Props {
  algCase: AlgCase | null;
  /** Said in place of a case. */
  otherwise: string;
  /** Of a pair. */
  colours?: readonly Colour[];
  moves?: readonly Move[];
  /** Shown before the moves. */
  children?: ReactNode;
}

export function PredictedStep({
  algCase,
  otherwise,
  colours,
  moves = [],
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.divided}>
      <View style={[styles.spread, styles.stepHeading]}>
        {colours && (
          <View style={styles.named}>
            {colours.map(colour => (
              <Sticker key={colour} colour={colour} />
            ))}
            <Text variant="label">
              {colours.map(colour => t(`cube.colours.${colour}`)).join('–')}
            </Text>
          </View>
        )}
        {algCase ? (
          <Text variant="heading">{caseName(algCase)}</Text>
        ) : (
          <Text tone="muted">{otherwise}</Text>
        )}
      </View>
      {children}
      {moves.length > 0 && (
        <Text variant="mono" testID="predicted-moves">
          {formatMoves(moves)}
        </Text>
      )}
    </View>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ResponseButton} from '../../../entities/Task';
import {Icon} from '../../../shared/ui';
import {PEG_HEIGHTS, type Ball, type Tower} from '../model';
import {useStyles} from './Pegs.styles';

interface PegProps {
  balls: readonly Ball[];
  height: number;
  isLifted: boolean;
  ballSize: number;
}

function Peg({balls, height, isLifted, ballSize}: PegProps): ReactElement {
  const styles = useStyles();
  const levelOf = (index: number): number =>
    isLifted && index === balls.length - 1 ? height + 0.3 : index;
  return (
    <>
      <View style={[styles.rod, {height: (height + 0.2) * ballSize}]} />
      {balls.map((ball, index) => (
        <View
          key={ball}
          style={[
            styles.ball,
            styles[ball],
            {
              width: ballSize,
              height: ballSize,
              bottom: levelOf(index) * ballSize,
            },
          ]}>
          <Icon name={ball} size={ballSize / 2} tone="onPrimary" />
        </View>
      ))}
    </>
  );
}

interface Props {
  tower: Tower;
  ballSize: number;
  lifted?: number | null;
  /** Without it, the pegs are only a picture. */
  onTap?(peg: number, at: number): void;
}

export function Pegs({tower, ballSize, lifted, onTap}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pegs, {maxWidth: 5.4 * ballSize}]}>
      {tower.map((balls, peg) => {
        const names = balls.map(ball => t(`task.tol.balls.${ball}`));
        const label = t('task.tol.peg', {
          number: peg + 1,
          balls: names.join(', ') || t('task.tol.empty'),
        });
        const picture = (
          <Peg
            balls={balls}
            height={PEG_HEIGHTS[peg]}
            isLifted={lifted === peg}
            ballSize={ballSize}
          />
        );
        return onTap ? (
          <ResponseButton
            key={peg}
            testID="tower-peg"
            aria-label={
              lifted === peg ? t('task.tol.lifted', {peg: label}) : label
            }
            style={[styles.peg, {height: 4.3 * ballSize}]}
            onRespond={at => onTap(peg, at)}>
            {picture}
          </ResponseButton>
        ) : (
          <View
            key={peg}
            testID="goal-peg"
            accessible
            role="img"
            aria-label={label}
            style={styles.peg}>
            {picture}
          </View>
        );
      })}
    </View>
  );
}

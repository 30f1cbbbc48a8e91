import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ResponseButton} from '../../../entities/Task';
import {Icon} from '../../../shared/ui';
import type {Grid} from '../model';
import {CARD_GAP, useStyles} from './CardGrid.styles';

const MOST_COLUMNS = 4;

interface Props {
  grid: Grid;
  onFlip(card: number, at: number): void;
}

function sideOf(grid: Grid, card: number): 'covered' | 'open' | 'matched' {
  if (grid.matched.includes(card)) {
    return 'matched';
  }
  return grid.open.includes(card) ? 'open' : 'covered';
}

export function CardGrid({grid, onFlip}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  // One size for the whole run, at which the largest grid still fits.
  const size = Math.floor(Math.max(44, Math.min(width / 4.9, height / 10.5)));
  const columns = Math.min(MOST_COLUMNS, grid.faces.length / 2);

  return (
    <View style={[styles.grid, {width: columns * (size + CARD_GAP)}]}>
      {grid.faces.map((face, card) => {
        const side = sideOf(grid, card);
        return (
          <ResponseButton
            key={card}
            testID="memory-card"
            aria-label={t(`task.memory.card.${side}`, {
              number: card + 1,
              face: t(`task.memory.faces.${face}`),
            })}
            style={[styles.card, styles[side], {width: size, height: size}]}
            onRespond={at => onFlip(card, at)}>
            {side !== 'covered' && (
              <Icon
                name={face}
                size={0.6 * size}
                tone={side === 'open' ? 'text' : 'muted'}
              />
            )}
          </ResponseButton>
        );
      })}
    </View>
  );
}

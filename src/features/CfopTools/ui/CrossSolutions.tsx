import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findCrosses} from '../../../entities/Cross/model';
import {
  formatMoves,
  type Colour,
  type Move,
} from '../../../entities/Cube/model';
import {Button, Card, Icon, Tappable, Text} from '../../../shared/ui';
import {Holding} from './Holding';
import {useStyles} from './Results.styles';

interface Props {
  scramble: readonly Move[];
  colour: Colour;
  /** Gets the solution with its rotation. */
  onChoose(crossMoves: string): void;
}

const PAGE = 10;

export function CrossSolutions({
  scramble,
  colour,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(PAGE);
  const {rotation, front, solutions} = useMemo(
    () => findCrosses(scramble, colour),
    [scramble, colour],
  );
  const [{length}] = solutions;
  const choose = (moves: readonly Move[]): void =>
    onChoose(formatMoves(rotation.concat(moves)));

  if (length === 0) {
    return (
      <Card title={t('cfop.alreadySolved')}>
        <Button
          kind="tonal"
          label={t('titles.CasePredictor')}
          onPress={() => choose([])}
        />
      </Card>
    );
  }
  return (
    <Card title={t('cfop.shortest', {count: length})}>
      <Holding bottom={colour} front={front} rotation={rotation} />
      <Text variant="caption" tone="muted">
        {t('cfop.solutions', {count: solutions.length})}
      </Text>
      <View>
        {solutions.slice(0, shown).map((moves, at) => (
          <Tappable
            key={at}
            style={[styles.divided, styles.spread]}
            onPress={() => choose(moves)}>
            <Text
              variant="monoLarge"
              style={styles.wraps}
              testID="cross-solution">
              {formatMoves(moves)}
            </Text>
            <Icon name="chevron-right" />
          </Tappable>
        ))}
      </View>
      {solutions.length > shown && (
        <Button
          kind="plain"
          label={t('cfop.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}

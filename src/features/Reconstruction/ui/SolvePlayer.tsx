import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card, Icon, Tappable, useTheme} from '../../../shared/ui';
import type {Reconstruction} from '../model';
import type {Player} from '../model/review/player';
import {PlayerControls} from './PlayerControls';
import {PlayerCube} from './PlayerCube';
import {useStyles} from './SolvePlayer.styles';

interface Props {
  result: Reconstruction;
  player: Player;
}

const SMALL_CUBE = 124;

/** The cube beside its controls. A tap on the cube enlarges it above them. */
export function SolvePlayer({result, player}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {contentWidth, space} = useTheme();
  const window = useWindowDimensions();
  const [isLarge, setLarge] = useState(false);
  const room = Math.min(window.width, contentWidth) - 2 * (space.lg + space.sm);
  const large = Math.min(room * 0.6, window.height * 0.27);
  const sizes = isLarge
    ? {width: large, netWidth: large * 0.62}
    : {width: Math.min(SMALL_CUBE, room * 0.33, large)};

  return (
    <Card style={styles.player}>
      <Tappable
        aria-label={t('reconstruction.player.enlarge')}
        aria-expanded={isLarge}
        style={[styles.stage, isLarge && styles.largeStage]}
        onPress={() => setLarge(!isLarge)}
        testID="player-cube">
        <PlayerCube result={result} player={player} {...sizes} />
        <View style={styles.corner}>
          <Icon name={isLarge ? 'arrow-collapse' : 'arrow-expand'} size={16} />
        </View>
      </Tappable>
      <PlayerControls result={result} player={player} />
    </Card>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatMove} from '../../../entities/Cube/model';
import {IconButton, Tappable, Text} from '../../../shared/ui';
import {usePhaseWords} from '../hooks/usePhaseWords';
import {usePlayback} from '../hooks/usePlayer';
import type {Reconstruction} from '../model';
import {phaseLines} from '../model/review/breakdown';
import type {Player} from '../model/review/player';
import {PlayerClock} from './PlayerClock';
import {useStyles} from './PlayerControls.styles';
import {Scrubber} from './Scrubber';

interface Props {
  result: Reconstruction;
  player: Player;
}

export function PlayerControls({result, player}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const words = usePhaseWords();
  const made = usePlayback(player, ({position}) => Math.floor(position));
  const playing = usePlayback(player, playback => playback.playing);
  const speed = usePlayback(player, playback => playback.speed);
  const total = result.moves.length;
  const progress = t('reconstruction.player.progress', {made, total});
  const lines = phaseLines(result);
  const line = lines.find(({endMove}) => made < endMove);
  const isSolved = result.solved && made === total;
  const noPhase = isSolved ? t('reconstruction.solved') : progress;

  return (
    <View style={styles.controls}>
      <View style={styles.status}>
        <Text variant="heading" testID="player-phase">
          {line ? words.name(line) : noPhase}
        </Text>
        <Text variant="mono" tone="primary" style={styles.move}>
          {made < total ? formatMove(result.moves[made]) : ' '}
        </Text>
        <PlayerClock player={player} timeSource={result.timeSource} />
      </View>
      <Scrubber lines={lines} made={made} total={total} onSeek={player.seek} />
      <View style={styles.buttons}>
        <IconButton
          icon="skip-previous-outline"
          tone="primary"
          label={t('reconstruction.player.back')}
          onPress={() => player.step(-1)}
        />
        <IconButton
          icon={playing ? 'pause' : 'play'}
          tone="onPrimary"
          label={t(`reconstruction.player.${playing ? 'pause' : 'play'}`)}
          style={styles.play}
          onPress={playing ? player.pause : player.play}
        />
        <IconButton
          icon="skip-next-outline"
          tone="primary"
          label={t('reconstruction.player.forward')}
          onPress={() => player.step(1)}
        />
        <Tappable
          aria-label={t('reconstruction.player.speed', {speed})}
          onPress={player.changeSpeed}>
          <Text
            variant="monoSmall"
            tone="primary"
            maxFontSizeMultiplier={1.1}
            centered>
            {speed}×
          </Text>
        </Tappable>
      </View>
    </View>
  );
}

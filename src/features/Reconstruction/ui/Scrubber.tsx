import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type NativeTouchEvent} from 'react-native';
import {clamp} from '../../../shared/lib';
import {TouchSurface, useTheme} from '../../../shared/ui';
import type {PhaseLine} from '../model/review/breakdown';
import {THUMB_SIZE, useStyles} from './Scrubber.styles';

interface Props {
  lines: readonly PhaseLine[];
  made: number;
  total: number;
  onSeek(made: number): void;
}

/** A slider over the solve's moves, its track in the colours of the phases. */
export function Scrubber({lines, made, total, onSeek}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);

  const seek = (to: number): void => onSeek(clamp(to, 0, total));
  // Off the track, Android measures `locationX` from whatever is under the finger.
  const trackLeft = useRef(0);
  const follow = ({pageX}: NativeTouchEvent): void =>
    seek(
      Math.round((total * (pageX - trackLeft.current)) / (width - THUMB_SIZE)),
    );

  return (
    <TouchSurface
      accessible
      accessibilityRole="adjustable"
      aria-label={t('reconstruction.player.position')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={made}
      aria-valuetext={t('reconstruction.player.progress', {made, total})}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        seek(made + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onDown={touch => {
        trackLeft.current = touch.pageX - touch.locationX + THUMB_SIZE / 2;
        follow(touch);
      }}
      onMove={follow}
      style={styles.surface}>
      <View style={[styles.track, lines.length === 0 && styles.plain]}>
        {lines
          .filter(({moves}) => moves.length > 0)
          .map(({name, moves}) => (
            <View
              key={name}
              style={[
                styles.stretch,
                {flex: moves.length, backgroundColor: colors.phases[name]},
              ]}
            />
          ))}
        <View style={[styles.thumb, {left: `${(100 * made) / total}%`}]} />
      </View>
    </TouchSurface>
  );
}

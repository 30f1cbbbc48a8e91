import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type NativeTouchEvent} from 'react-native';
import Svg from 'react-native-svg';
import {TaskFrame} from '../../../entities/Task';
import {TouchSurface} from '../../../shared/ui';
import type {RunningRound} from '../hooks/useRound';
import {FIELD, ROUND_MS, type Point} from '../model';
import {useStyles} from './RoundField.styles';

export interface FieldTouch extends Point {
  at: number;
  finger: NativeTouchEvent['identifier'];
}

interface Props {
  round: RunningRound;
  prompt: string;
  /** SVG shapes, in the field's coordinates. */
  children: ReactNode;
  onDown(touch: FieldTouch): void;
  onMove?(touch: FieldTouch): void;
  onUp?(touch: FieldTouch): void;
  onCancel?(): void;
}

/** A surface that fills the screen, with the fixed-size field at its centre. */
export function RoundField({
  round,
  prompt,
  children,
  onDown,
  onMove,
  onUp,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const surface = useRef(FIELD);
  const origin = useRef({x: 0, y: 0});
  const {tries, secondsLeft} = round;

  // `locationX` is only dependable where a finger lands, so later points use the page's.
  function findOrigin(touch: NativeTouchEvent): void {
    const {width, height} = surface.current;
    origin.current = {
      x: touch.pageX - touch.locationX + (width - FIELD.width) / 2,
      y: touch.pageY - touch.locationY + (height - FIELD.height) / 2,
    };
  }

  const inField = (touch: NativeTouchEvent): FieldTouch => ({
    x: touch.pageX - origin.current.x,
    y: touch.pageY - origin.current.y,
    at: touch.timestamp,
    finger: touch.identifier,
  });

  return (
    <TaskFrame
      scroll={false}
      progress={1 - (1000 * secondsLeft) / ROUND_MS}
      position={t('task.motor.secondsLeft', {seconds: secondsLeft})}
      tally={t('task.motor.tally', {
        hits: tries.filter(({hit}) => hit).length,
        tries: tries.length,
      })}
      prompt={secondsLeft > 0 ? prompt : t('task.motor.timeUp')}>
      <TouchSurface
        style={styles.surface}
        onLayout={event => {
          surface.current = event.nativeEvent.layout;
        }}
        onDown={touch => {
          findOrigin(touch);
          onDown(inField(touch));
        }}
        onMove={touch => onMove?.(inField(touch))}
        onUp={touch => onUp?.(inField(touch))}
        onCancel={onCancel}>
        <View testID="motor-field" style={styles.field}>
          <Svg {...FIELD}>{secondsLeft > 0 && children}</Svg>
        </View>
      </TouchSurface>
    </TaskFrame>
  );
}

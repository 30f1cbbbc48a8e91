import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, G, Polyline} from 'react-native-svg';
import {useTheme} from '../../../shared/ui';
import {useRound, type RoundProps} from '../hooks/useRound';
import {
  drawLane,
  judgeStroke,
  judgeTap,
  TARGET_RADIUS,
  type Point,
} from '../model';
import {Dot} from './Dot';
import {RoundField, type FieldTouch} from './RoundField';

const svgPoints = (points: readonly Point[]): string =>
  points.map(({x, y}) => `${x},${y}`).join(' ');

export function TraceRound(props: RoundProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const round = useRound(props);
  const [lane, setLane] = useState(() => drawLane(Math.random));
  // Touches can outrun renders, so the stroke that is judged is not the state.
  const stroke = useRef<FieldTouch[]>([]);
  const [ink, setInk] = useState<FieldTouch[]>([]);
  const end = lane[lane.length - 1];

  function setStroke(touches: FieldTouch[]): void {
    stroke.current = touches;
    setInk(touches);
  }

  function begin(touch: FieldTouch): void {
    const counts = round.startedAt !== null || judgeTap(touch, lane[0]).hit;
    if (counts && stroke.current.length === 0) {
      round.start(touch.at);
      setStroke([touch]);
    }
  }

  function extend(touch: FieldTouch): void {
    if (stroke.current[0]?.finger === touch.finger) {
      setStroke([...stroke.current, touch]);
    }
  }

  function finish(touch: FieldTouch): void {
    extend(touch);
    if (stroke.current.length > 0) {
      round.record(judgeStroke(stroke.current, lane), touch.at);
      setLane(drawLane(Math.random));
      setStroke([]);
    }
  }

  return (
    <RoundField
      round={round}
      prompt={t('task.motor.trace')}
      onDown={begin}
      onMove={extend}
      onUp={finish}
      onCancel={() => setStroke([])}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Polyline
          testID="motor-lane"
          points={svgPoints(lane)}
          stroke={colors.border}
          strokeWidth={2 * TARGET_RADIUS}
        />
        <Polyline
          points={svgPoints(lane)}
          stroke={colors.muted}
          strokeWidth={2}
          strokeDasharray="1 6"
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={TARGET_RADIUS - 2}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={4}
        />
        <Dot {...lane[0]} />
        {ink.length > 1 && (
          <Polyline
            points={svgPoints(ink)}
            stroke={colors.primary}
            strokeWidth={4}
          />
        )}
      </G>
    </RoundField>
  );
}

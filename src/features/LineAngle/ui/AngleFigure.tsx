import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Line, Text} from 'react-native-svg';
import {Card, useTheme} from '../../../shared/ui';
import {directionOf, FAN_LINES, type AngleItem} from '../model';
import {useStyles} from './AngleFigure.styles';

// The fan's centre is the origin.
const VIEW_BOX = '-164 -266 328 284';
const RADIUS = 132;
const LABEL_RADIUS = 146;
const LABEL_SIZE = 15;
const ITEM_Y = -214;
const DOT_RADIUS = 4.5;

function Fan(): ReactElement {
  const {colors, fonts} = useTheme();
  return (
    <G>
      {FAN_LINES.map(line => {
        const {x, y} = directionOf(line);
        return (
          <G key={line}>
            <Line
              x2={x * RADIUS}
              y2={y * RADIUS}
              stroke={colors.muted}
              strokeWidth={1.5}
            />
            <Text
              x={x * LABEL_RADIUS}
              y={y * LABEL_RADIUS + LABEL_SIZE / 3}
              fill={colors.text}
              fontFamily={fonts.mono}
              fontSize={LABEL_SIZE}
              textAnchor="middle">
              {line}
            </Text>
          </G>
        );
      })}
      <Circle r={DOT_RADIUS} fill={colors.muted} />
    </G>
  );
}

/** The dot tells the two horizontal lines, 1 and 15, apart. */
function ItemLine({item}: {item: AngleItem}): ReactElement {
  const {colors} = useTheme();
  const {x, y} = directionOf(item.line);
  const length = item.length * RADIUS;
  const x1 = item.shift * RADIUS - (x * length) / 2;
  const y1 = ITEM_Y - (y * length) / 2;
  return (
    <G>
      <Line
        testID="angle-item"
        x1={x1}
        y1={y1}
        x2={x1 + x * length}
        y2={y1 + y * length}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Circle cx={x1} cy={y1} r={DOT_RADIUS} fill={colors.text} />
    </G>
  );
}

export function AngleFigure({item}: {item: AngleItem | null}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card
      accessible
      role="img"
      aria-label={t('task.angle.figure')}
      style={useStyles().figure}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        style={StyleSheet.absoluteFill}>
        {item && <ItemLine item={item} />}
        <Fan />
      </Svg>
    </Card>
  );
}

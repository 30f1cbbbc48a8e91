import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text/Text';
import {useTheme} from '../theme';
import {useStyles} from './LineChart.styles';
import {Plot, type PlotProps} from './Plot';

interface Props extends Omit<PlotProps, 'width'> {
  /** What the chart shows, in a sentence, for screen readers. */
  label: string;
  testID?: string;
}

/** Fills its width. Two or more lines get a legend. */
export function LineChart({label, testID, ...plot}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const drawn = plot.series.filter(({points}) => points.length > 0);

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        style={{height: plot.height}}
        // A covered screen measures as zero wide in a browser.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {width > 0 && drawn.length > 0 && <Plot width={width} {...plot} />}
      </View>
      {drawn.length > 1 && (
        <View aria-hidden style={styles.legend}>
          {drawn.map(line => (
            <View key={line.label} style={styles.key}>
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: line.quiet
                      ? colors.outline
                      : colors.primary,
                  },
                ]}
              />
              <Text variant="caption" tone="muted">
                {line.label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

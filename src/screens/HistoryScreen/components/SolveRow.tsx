import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {formatResult, formatTime} from '../../../entities/Solve/model';
import type {SolveLine} from '../../../entities/Solve/model/stats';
import {useFormats} from '../../../shared/i18n';
import {Tappable, Text} from '../../../shared/ui';
import {useStyles} from '../styles';

export const AVERAGE_COLUMNS = ['ao5', 'ao12'] as const;

const HEIGHT = 56;
const TONES = {none: 'text', plus2: 'warning', dnf: 'danger'} as const;
const ONE_LINE = {numberOfLines: 1, adjustsFontSizeToFit: true};

/** A row that is not read yet is blank, and as high as any other. */
export const SolveRow = memo(function Row({
  line,
}: {
  line: SolveLine | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const frame = [
    styles.row,
    {height: Math.round(HEIGHT * Math.max(1, fontScale))},
  ];
  if (!line) {
    return <View style={frame} />;
  }
  const result = formatResult(line);
  const number = formats.number(line.number);
  const note = line.counts
    ? formats.dateTime(line.createdAt)
    : t('statistics.notCounted');

  return (
    <Tappable
      testID={`history-solve-${line.number}`}
      aria-label={t('statistics.row', {
        number,
        result,
        note,
        ao5: formatTime(line.ao5),
        ao12: formatTime(line.ao12),
      })}
      style={[frame, line.number === 1 && styles.lastRow]}
      onPress={() => navigation.navigate('SolveDetail', {solveId: line.id})}>
      <View style={styles.columns}>
        <Text
          variant="mono"
          tone={line.counts ? TONES[line.penalty] : 'muted'}
          style={styles.result}
          {...ONE_LINE}>
          {result}
        </Text>
        {AVERAGE_COLUMNS.map(column => (
          <Text
            key={column}
            variant="monoSmall"
            style={styles.average}
            {...ONE_LINE}>
            {formatTime(line[column])}
          </Text>
        ))}
      </View>
      <Text variant="caption" tone="muted" {...ONE_LINE}>
        {`#${number} · ${note}`}
      </Text>
    </Tappable>
  );
});

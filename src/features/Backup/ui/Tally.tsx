import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormats} from '../../../shared/i18n';
import {Text} from '../../../shared/ui';
import {useStyles} from './Tally.styles';

interface Props {
  title: string;
  lines: readonly [label: string, count: number][];
}

/** A titled list of counts, without those that are zero. */
export function Tally({title, lines}: Props): ReactElement | null {
  const styles = useStyles();
  const formats = useFormats();
  const shown = lines.filter(([, count]) => count > 0);
  if (shown.length === 0) {
    return null;
  }
  return (
    <View style={styles.tally}>
      <Text role="heading" variant="caption" tone="muted">
        {title}
      </Text>
      {shown.map(([label, count]) => (
        <View key={label} accessible style={styles.line}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="mono">{formats.number(count)}</Text>
        </View>
      ))}
    </View>
  );
}

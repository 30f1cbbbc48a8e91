import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';
import {useStyles} from './Segmented.styles';

interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label, which screen readers still get. */
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Two to a line. */
  paired?: boolean;
}

/** One choice of a few. Options wrap when they do not fit one line. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  paired,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'onPrimary' : 'text';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              paired && styles.half,
              chosen && styles.chosen,
            ]}>
            {option.icon ? (
              <Icon name={option.icon} size={22} tone={tone} />
            ) : (
              <Text variant="label" tone={tone} centered>
                {option.label}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

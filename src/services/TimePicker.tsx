import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {useFormats} from '../shared/i18n';
import type {TimePickerProps} from '../shared/services';
import {Button, useTheme, useToday} from '../shared/ui';

/** iOS has a control for a time of day; Android has a dialog. */
export function TimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const {dark} = useTheme();
  const {language} = useFormats();
  const picker = {
    mode: 'time',
    value: parseISO(`${useToday()}T${value}`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(lightFormat(picked, 'HH:mm')),
  } as const;

  return Platform.OS === 'android' ? (
    <Button
      kind="tonal"
      label={value}
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open({...picker, is24Hour: true})}
    />
  ) : (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      locale={language}
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}

import type {ReactElement} from 'react';
import type {TimePickerProps} from '../../src/shared/services';
import {useTheme} from '../../src/shared/ui';

export function TimePicker({
  label,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const {colors, dark, fonts, radius, space, touchSize} = useTheme();
  const style = {
    height: touchSize,
    paddingInline: space.md,
    border: 0,
    borderRadius: radius.md,
    background: colors.sunken,
    colorScheme: dark ? 'dark' : 'light',
    font: `16px ${fonts.mono}`,
  };
  return (
    <input
      type="time"
      aria-label={label}
      style={style}
      defaultValue={value}
      onChange={({target}) => target.value && onChange(target.value)}
    />
  );
}

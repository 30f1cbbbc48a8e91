import {themedStyles} from '../theme';

export const useStyles = themedStyles(
  ({colors, fonts, radius, space, typography}) => ({
    field: {gap: space.xs},
    input: {
      minHeight: 48,
      padding: space.md,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
    },
    grow: {flexGrow: 1},
    mono: {fontFamily: fonts.mono},
    multiline: {minHeight: 88, textAlignVertical: 'top'},
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  }),
);

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, fonts, radius, space}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  filled: {backgroundColor: colors.primary},
  tonal: {backgroundColor: colors.primarySoft},
  plain: {paddingHorizontal: space.md},
  danger: {backgroundColor: colors.dangerSoft},
  label: {flexShrink: 1, fontFamily: fonts.bold},
  iconOnly: {alignItems: 'center', borderRadius: radius.md},
}));

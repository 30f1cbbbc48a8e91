import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, dark, radius, space}) => ({
  keypad: {gap: space.xs},
  // Six keys keep their 44 pt inside a card on a 320 pt screen by spilling
  // evenly into its padding.
  row: {flexDirection: 'row', justifyContent: 'center', gap: space.xs},
  tool: {flex: 1},
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: dark ? colors.sunken : colors.surface,
  },
  prime: {fontSize: 30, lineHeight: 36},
  modifier: {backgroundColor: colors.primarySoft},
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, dark, radius, space}) => ({
  // The gaps belong to the keys, so six keep their 44 pt in the narrowest card.
  keypad: {marginHorizontal: -space.xs},
  row: {flexDirection: 'row'},
  key: {flex: 1, padding: 2},
  cap: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: dark ? colors.sunken : colors.surface,
  },
  modifier: {backgroundColor: colors.primarySoft},
  prime: {fontSize: 30, lineHeight: 36},
}));

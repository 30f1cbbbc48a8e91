import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius}) => ({
  strip: {flexDirection: 'row', gap: 2},
  cell: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  tally: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  line: {flexDirection: 'row', alignItems: 'baseline', gap: space.md},
  label: {flex: 1},
}));

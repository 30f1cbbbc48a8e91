import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  status: {gap: space.xs},
  track: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  filled: {height: space.xs, backgroundColor: colors.primary},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));

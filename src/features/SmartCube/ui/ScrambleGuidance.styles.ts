import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  track: {
    height: space.xs,
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  done: {flex: 1, backgroundColor: colors.primary},
}));

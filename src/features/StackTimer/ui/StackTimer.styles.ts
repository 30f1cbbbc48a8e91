import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  statusText: {flexShrink: 1},
  meter: {gap: space.xs},
  track: {
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  level: {height: '100%', backgroundColor: colors.primary},
}));

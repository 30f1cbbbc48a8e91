import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({radius, space, touchSize}) => ({
  chart: {gap: space.sm},
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: touchSize,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  segment: {alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.6},
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  total: {flexGrow: 1, alignItems: 'center'},
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({radius, space}) => ({
  chart: {gap: space.xs},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  swatch: {width: space.lg, height: 3, borderRadius: radius.round},
}));

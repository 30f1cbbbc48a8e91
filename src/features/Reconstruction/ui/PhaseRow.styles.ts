import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({radius, space}) => ({
  row: {flexDirection: 'row', gap: space.md},
  stripe: {width: space.xs, borderRadius: radius.round},
  body: {flex: 1, justifyContent: 'center', gap: 2},
  spread: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wrapping: {flexWrap: 'wrap'},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  solved: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  meter: {flexDirection: 'row', height: 6, marginVertical: 2},
  looking: {opacity: 0.35},
}));

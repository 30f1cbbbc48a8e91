import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  list: {gap: space.xs, marginRight: -space.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: {flex: 1},
}));

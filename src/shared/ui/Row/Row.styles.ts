import {themedStyles} from '../theme';

export const useStyles = themedStyles(({space, touchSize}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchSize,
  },
  stacked: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: touchSize,
    gap: 2,
  },
  words: {flexGrow: 1, flexShrink: 1},
}));

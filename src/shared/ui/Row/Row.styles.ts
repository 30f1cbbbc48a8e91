import {themedStyles} from '../theme';

export const useStyles = themedStyles(({space, touchSize}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchSize,
  },
  words: {flexGrow: 1, flexShrink: 1},
}));

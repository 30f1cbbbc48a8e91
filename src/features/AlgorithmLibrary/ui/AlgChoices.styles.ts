import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  list: {gap: space.lg},
  line: {flexDirection: 'row', alignItems: 'center'},
  choice: {flex: 1, gap: space.md},
  words: {flex: 1},
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  point: {flexDirection: 'row', gap: space.md},
  words: {flex: 1},
}));

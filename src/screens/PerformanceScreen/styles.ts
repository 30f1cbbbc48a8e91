import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
  last: {flexDirection: 'row', alignItems: 'flex-end', gap: space.md},
  lastDetail: {flex: 1, paddingBottom: space.xs},
  atEnd: {textAlign: 'right'},
}));

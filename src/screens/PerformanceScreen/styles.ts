import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  last: {flexDirection: 'row', alignItems: 'flex-end', gap: space.md},
  lastDetail: {flex: 1, paddingBottom: space.xs},
  atEnd: {textAlign: 'right'},
}));

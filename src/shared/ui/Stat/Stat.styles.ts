import {themedStyles} from '../theme';

export const useStyles = themedStyles(({space}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  stat: {
    flexGrow: 1,
    minWidth: 56,
    maxWidth: '100%',
    justifyContent: 'flex-end',
  },
}));

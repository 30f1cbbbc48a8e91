import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xs,
  },
  name: {flexShrink: 1},
}));

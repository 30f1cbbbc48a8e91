import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  scramble: {alignItems: 'center', gap: space.md},
}));

import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  brand: {alignItems: 'center', gap: space.sm, paddingVertical: space.lg},
  icon: {width: 64, height: 64},
}));

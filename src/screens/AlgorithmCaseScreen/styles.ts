import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  picture: {alignItems: 'center', gap: space.sm, paddingBottom: space.xs},
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  picture: {alignItems: 'center', paddingVertical: space.xs},
}));

import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  save: {marginRight: space.sm},
}));

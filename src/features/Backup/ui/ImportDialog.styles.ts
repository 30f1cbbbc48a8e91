import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({radius, space}) => ({
  bar: {height: space.sm, borderRadius: radius.round},
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({touchSize, disabledOpacity}) => ({
  target: {minHeight: touchSize, minWidth: touchSize, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  disabled: {opacity: disabledOpacity},
}));

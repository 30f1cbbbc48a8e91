import {themedStyles} from '../theme';

export const useStyles = themedStyles(({radius, touchSize}) => ({
  aboveTabs: {bottom: 56},
  toast: {borderRadius: radius.md},
  action: {minHeight: touchSize},
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({radius, touchSize}) => ({
  aboveTabs: {bottom: 56, right: 0, maxWidth: 440},
  toast: {borderRadius: radius.md},
  action: {minHeight: touchSize},
}));

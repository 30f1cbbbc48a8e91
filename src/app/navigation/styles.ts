import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  settingsButton: {marginRight: space.sm},
  tabLabel: {fontSize: 11, lineHeight: 14, marginHorizontal: -space.xs},
  hidden: {display: 'none'},
}));

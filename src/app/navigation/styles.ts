import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  settingsButton: {marginRight: space.sm},
  // Into the tab's padding, or long words are cut on a 320 pt screen.
  tabLabel: {
    fontSize: 11,
    letterSpacing: -0.2,
    lineHeight: 14,
    width: '120%',
    maxWidth: '120%',
  },
  hidden: {display: 'none'},
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, contentWidth, space}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  content: {
    width: '100%',
    maxWidth: contentWidth,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
  },
  scrolled: {flexGrow: 1},
  footer: {gap: space.sm},
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));

import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  badge: {
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
}));

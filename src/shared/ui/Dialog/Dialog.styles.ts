import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: {gap: space.md, padding: space.lg, paddingBottom: space.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
  },
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  badge: {
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
  words: {flex: 1},
}));

import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(
  ({colors, radius, space, typography}) => ({
    heading: {flexDirection: 'row', alignItems: 'center', gap: space.md},
    badge: {
      padding: space.md,
      borderRadius: radius.round,
      backgroundColor: colors.primarySoft,
    },
    title: {flex: 1},
    code: {
      fontSize: typography.headline.fontSize,
      letterSpacing: space.sm,
      textAlign: 'center',
    },
  }),
);

import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(
  ({colors, radius, space, typography}) => ({
    intro: {alignItems: 'center', gap: space.sm, paddingVertical: space.md},
    badge: {
      padding: space.md,
      borderRadius: radius.round,
      backgroundColor: colors.primarySoft,
    },
    words: {alignSelf: 'stretch'},
    code: {
      fontSize: typography.headline.fontSize,
      letterSpacing: space.sm,
      textAlign: 'center',
    },
  }),
);

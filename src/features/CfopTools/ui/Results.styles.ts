import {StyleSheet} from 'react-native';
import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(
  ({colors, radius, space, typography}) => ({
    holding: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: space.xl,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    named: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      minHeight: typography.mono.lineHeight,
    },
    divided: {
      paddingVertical: space.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    spread: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    stepHeading: {flexWrap: 'wrap', columnGap: space.md},
    wraps: {flexShrink: 1},
  }),
);

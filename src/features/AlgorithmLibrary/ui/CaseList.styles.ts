import {StyleSheet} from 'react-native';
import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  list: {gap: 0, paddingVertical: 0},
  summary: {paddingVertical: space.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  words: {flex: 1, gap: space.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  learning: {backgroundColor: colors.primarySoft},
  learned: {backgroundColor: colors.successSoft},
}));

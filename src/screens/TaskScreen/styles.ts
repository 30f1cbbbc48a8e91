import {StyleSheet} from 'react-native';
import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({colors, space}) => ({
  grow: {flex: 1},
  emblem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  step: {flexDirection: 'row', gap: space.sm},
  stepNumber: {minWidth: space.lg},
  score: {fontSize: 64, lineHeight: 72},
  figure: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  actions: {flexDirection: 'row', gap: space.md},
}));

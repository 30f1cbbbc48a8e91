import {StyleSheet} from 'react-native';
import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  // The rows run down to the tab bar, through the screen's margin.
  list: {flex: 1, marginBottom: -space.lg},
  listContent: {paddingBottom: space.lg},
  heads: {
    marginTop: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  row: {
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.sunken,
    backgroundColor: colors.surface,
  },
  lastRow: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  columns: {flexDirection: 'row', alignItems: 'baseline'},
  result: {flex: 2},
  average: {flex: 1, textAlign: 'right'},
}));

import {themedStyles} from '../../src/shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  panel: {gap: 2, padding: space.xs, backgroundColor: colors.sunken},
  row: {flexDirection: 'row', gap: 2},
  // Sized for a mouse, to leave the app its room.
  key: {
    flex: 1,
    minWidth: 0,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  set: {backgroundColor: colors.warningSoft},
}));

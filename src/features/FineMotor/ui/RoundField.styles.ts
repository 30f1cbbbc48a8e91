import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius}) => ({
  surface: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  field: {pointerEvents: 'none'},
}));

import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({colors, radius}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));

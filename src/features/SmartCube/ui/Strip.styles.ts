import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({radius, space}) => ({
  strip: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  body: {flex: 1},
  action: {maxWidth: '40%', paddingHorizontal: space.xs},
}));

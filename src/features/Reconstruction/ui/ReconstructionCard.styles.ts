import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.sm,
    marginRight: -space.sm,
  },
  title: {flex: 1},
  timeSource: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  note: {flexGrow: 1, flexShrink: 1, flexBasis: 100},
}));

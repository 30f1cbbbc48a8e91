import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  fill: {flex: 1, minWidth: 0},
  endsInButton: {paddingBottom: space.xs},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  longTime: {fontSize: 32},
  comment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.sm,
    paddingVertical: space.sm,
  },
  commentField: {height: 132},
  scramble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  scrambleText: {flexGrow: 1, flexShrink: 1, flexBasis: 144, minWidth: 0},
}));

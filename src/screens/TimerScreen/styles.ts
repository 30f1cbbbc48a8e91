import {themedStyles} from '../../shared/ui';

/** In landscape, the results stand in a column beside the pad. */
export const SIDE_WIDTH = 288;

export const useStyles = themedStyles(({colors, radius, space}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  margins: {gap: space.xs, marginHorizontal: space.lg, marginBottom: space.sm},
  besideSide: {paddingRight: SIDE_WIDTH + space.md},
  section: {flexGrow: 0},
  // Short of height, the results scroll before the scramble does.
  below: {flexShrink: 100, minHeight: 72},
  side: {position: 'absolute', top: 0, right: 0, bottom: 0, width: SIDE_WIDTH},
  stack: {gap: space.sm},
  overPad: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 40,
    zIndex: 1,
    pointerEvents: 'none',
  },
  hidden: {display: 'none'},
  tight: {gap: space.xs, padding: space.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  // The picture stands beside the moves where there is room, or else below.
  scramble: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  netRow: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  spread: {justifyContent: 'space-between'},
  last: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
}));

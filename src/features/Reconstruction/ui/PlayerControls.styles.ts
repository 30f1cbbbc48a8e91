import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space, touchSize}) => ({
  controls: {flexGrow: 1, flexBasis: 4 * touchSize},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
  },
  move: {flexGrow: 1},
  buttons: {flexDirection: 'row', justifyContent: 'space-evenly'},
  play: {borderRadius: radius.round, backgroundColor: colors.primary},
}));

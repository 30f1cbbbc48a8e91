import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, space}) => ({
  player: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stage: {flexDirection: 'row', alignItems: 'center'},
  largeStage: {width: '100%'},
  corner: {position: 'absolute', top: 0, left: 0},
}));

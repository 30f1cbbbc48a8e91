import {themedStyles} from '../../../shared/ui';

const THICKNESS = 6;

export const useStyles = themedStyles(({colors, radius}) => ({
  pegs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    borderBottomWidth: THICKNESS,
    borderColor: colors.outline,
  },
  peg: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  rod: {
    width: THICKNESS,
    borderTopLeftRadius: THICKNESS / 2,
    borderTopRightRadius: THICKNESS / 2,
    backgroundColor: colors.outline,
  },
  ball: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  circle: {backgroundColor: colors.primary},
  triangle: {backgroundColor: colors.phases.oll},
  square: {backgroundColor: colors.text},
}));

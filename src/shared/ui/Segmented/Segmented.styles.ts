import {themedStyles} from '../theme';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  half: {flexBasis: '50%'},
  chosen: {backgroundColor: colors.primary},
}));

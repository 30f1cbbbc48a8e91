import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  picker: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  label: {width: '100%'},
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primarySoft},
}));

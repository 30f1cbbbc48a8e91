import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  keys: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  key: {
    flexGrow: 1,
    flexBasis: '17%',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
}));

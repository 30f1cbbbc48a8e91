import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors}) => ({
  marked: {borderRadius: 3, backgroundColor: colors.primary},
}));

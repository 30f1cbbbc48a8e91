import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(() => ({
  figure: {flexGrow: 1, minHeight: 200, padding: 0},
}));

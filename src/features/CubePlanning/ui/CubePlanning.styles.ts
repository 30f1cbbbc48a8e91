import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(() => ({
  stage: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  pad: {flexGrow: 1, padding: 0},
}));

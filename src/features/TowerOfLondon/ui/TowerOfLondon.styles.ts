import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, space}) => ({
  goal: {flexGrow: 1, justifyContent: 'center', backgroundColor: colors.sunken},
  goalName: {position: 'absolute', top: space.md, right: space.lg},
  board: {flexGrow: 2, justifyContent: 'center'},
}));

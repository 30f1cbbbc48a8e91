import {themedStyles} from '../../shared/ui';

export const useStyles = themedStyles(({space, typography}) => ({
  save: {marginRight: space.sm},
  columns: {flexGrow: 1, flexDirection: 'row', gap: space.md},
  column: {flex: 1, gap: space.sm},
  sideKeypad: {width: 280},
  // With a height to grow from, long text scrolls and the cube stays in view.
  moves: {height: 0, lineHeight: typography.mono.lineHeight},
}));

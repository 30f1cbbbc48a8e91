import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  preview: {gap: space.xs, padding: space.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  figures: {flex: 1, alignItems: 'flex-end', paddingRight: space.xs},
  status: {textAlign: 'right'},
}));

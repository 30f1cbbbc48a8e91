import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  field: {width: '48%'},
}));

import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({space}) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginHorizontal: -space.md,
  },
  figure: {
    flexGrow: 1,
    minWidth: '33%',
    paddingHorizontal: space.xs,
    justifyContent: 'flex-end',
  },
}));

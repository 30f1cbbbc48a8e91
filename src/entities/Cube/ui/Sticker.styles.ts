import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors}) => ({
  sticker: {
    width: 12,
    height: 12,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.stickers.outline,
  },
}));

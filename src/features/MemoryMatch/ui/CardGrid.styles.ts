import {themedStyles} from '../../../shared/ui';

export const CARD_GAP = 8;

export const useStyles = themedStyles(({colors, radius}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    marginVertical: 'auto',
    gap: CARD_GAP,
  },
  card: {alignItems: 'center', borderRadius: radius.md},
  covered: {backgroundColor: colors.primary},
  open: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  matched: {backgroundColor: colors.sunken},
}));

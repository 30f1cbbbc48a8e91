import {themedStyles} from '../../../shared/ui';

export const useStyles = themedStyles(({colors, radius, space}) => ({
  count: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  setUp: {gap: space.xs},
  flashcard: {flexGrow: 1},
  picture: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  grades: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  grade: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primarySoft,
  },
  usualGrade: {backgroundColor: colors.primary},
}));

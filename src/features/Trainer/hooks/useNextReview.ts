import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../shared/i18n';
import {daysAfter, type LocalDate} from '../../../shared/lib';

/** Says when a card is next reviewed. */
export function useNextReview(today: LocalDate): (due: LocalDate) => string {
  const {t} = useTranslation();
  const formats = useFormats();
  return due => {
    if (due <= today) {
      return t('trainer.nextToday');
    }
    return due === daysAfter(today, 1)
      ? t('trainer.nextTomorrow')
      : t('trainer.nextOn', {date: formats.date(parseISO(due))});
  };
}

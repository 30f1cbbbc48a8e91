import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../shared/i18n';
import type {Figure} from '../model';

/** Writes a figure's value with its unit, in the app's language. */
export function useFigureText(): (figure: Figure) => string {
  const {t} = useTranslation();
  const {number} = useFormats();
  return ({unit, value, outOf}) => {
    switch (unit) {
      case 'count':
        return outOf === undefined
          ? number(value)
          : `${number(value)}/${number(outOf)}`;
      case 'ms':
        return `${number(Math.floor(value / 10) / 100, 2)}\u00a0s`;
      case 'px':
        return `${number(value, 1)}\u00a0px`;
      case 'share':
        return t('task.percent', {value: number(100 * value)});
      case 'flag':
        return t(value ? 'task.yes' : 'task.no');
    }
  };
}

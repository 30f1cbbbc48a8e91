import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../shared/i18n';
import type {NotationError} from '../model';

const LONGEST_QUOTE = 20;

/** Puts a notation error into words, in the app's language. */
export function useNotationError(): (error: NotationError) => string {
  const {t} = useTranslation();
  const formats = useFormats();
  return ({code, token, line, limit}) => {
    const message = t(`cube.errors.${code}`, {
      token:
        token.length > LONGEST_QUOTE
          ? `${token.slice(0, LONGEST_QUOTE)}…`
          : token,
      limit: limit === null ? '' : formats.number(limit),
    });
    return line > 1 ? t('cube.onLine', {line, message}) : message;
  };
}

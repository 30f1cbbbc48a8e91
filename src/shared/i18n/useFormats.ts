import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from './languages';

/** Dates and numbers as the app's language writes them. */
export interface Formats {
  language: Language;
  date(moment: number | Date): string;
  dateTime(moment: number | Date): string;
  number(value: number, fractionDigits?: number): string;
}

/** Making a formatter is slow, so each is made on first use and kept. */
function formatsOf(language: Language): Formats {
  let date: Intl.DateTimeFormat | undefined;
  let dateTime: Intl.DateTimeFormat | undefined;
  const numbers: Intl.NumberFormat[] = [];
  const day = {year: 'numeric', month: 'short', day: 'numeric'} as const;

  return {
    language,
    date: moment =>
      (date ??= new Intl.DateTimeFormat(language, day)).format(moment),
    dateTime: moment =>
      (dateTime ??= new Intl.DateTimeFormat(language, {
        ...day,
        hour: 'numeric',
        minute: '2-digit',
      })).format(moment),
    number: (value, digits = 0) =>
      (numbers[digits] ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      })).format(value),
  };
}

export function useFormats(): Formats {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => formatsOf(language), [language]);
}

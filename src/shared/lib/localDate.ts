import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day where the user is, as YYYY-MM-DD. */
export type LocalDate = string;

export function localDateOf(moment: number | Date): LocalDate {
  return formatISO(moment, {representation: 'date'});
}

export function daysAfter(date: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(parseISO(date), days));
}

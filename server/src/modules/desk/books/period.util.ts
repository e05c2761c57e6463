import { addDays, passEndDate } from '@railticket/rules';
import type { Days } from '../../books/books.service';

export interface Period extends Days {
  span: 'day' | 'month';
}

export function periodAround(date: string, span: Period['span']): Period {
  const first = `${date.slice(0, 8)}01`;
  return span === 'day'
    ? { span, from: date, to: date }
    : { span, from: first, to: passEndDate(first, 1) };
}

export const periodPath = (date: string, span: Period['span']) =>
  `/books?date=${date}&span=${span}`;

export function daysOf({ from, to }: Days) {
  const days = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    days.push(day);
  }
  return days;
}

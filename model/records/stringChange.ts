import { daysBetween, localDate } from '../calendar';
import { lengthOf, tidy, type Checked } from './text';
import { NOTE_LIMIT, PLAY_MINUTES_RANGE, type StringChange } from './tools';

export interface TypedDate {
  day: string;
  month: string;
  year: string;
}

const digitsOf = (typed: string): string =>
  typed.normalize('NFKC').replace(/\s/g, '');

/** The date already `stored` stands even if a move west has made it tomorrow. */
export function checkDate(
  typed: TypedDate,
  today: string,
  stored?: string,
): Checked<string, 'incomplete' | 'impossible' | 'future'> {
  const [day, month, year] = [typed.day, typed.month, typed.year].map(digitsOf);
  if (!/^\d\d? \d\d? (\d\d){1,2}$/.test(`${day} ${month} ${year}`)) {
    return { problem: 'incomplete' };
  }
  const value = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (localDate(value) !== value || value < '1900') {
    return { problem: 'impossible' };
  }
  return value > today && value !== stored ? { problem: 'future' } : { value };
}

export function checkMinutes(
  typed: string,
): Checked<number, 'notNumber' | 'ambiguous' | 'tooMany'> {
  const text = digitsOf(typed).replace(/min\w*\.?$/i, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { problem: 'ambiguous' };
  }
  if (!/^(\d+([.,]\d*)?)?$/.test(text)) {
    return { problem: 'notNumber' };
  }
  const value = Math.round(Number(text.replace(',', '.')));
  return value > PLAY_MINUTES_RANGE.max ? { problem: 'tooMany' } : { value };
}

export function checkNote(typed: string): Checked<string, 'tooLong'> {
  const value = tidy(typed);
  return lengthOf(value) > NOTE_LIMIT ? { problem: 'tooLong' } : { value };
}

/** Of two on one day, the one logged later is the newer. */
export function newestFirst(changes: readonly StringChange[]): StringChange[] {
  return [...changes]
    .reverse()
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
}

/** A set ages until the next is put on. `changes` run newest first. */
export function daysInUse(
  changes: readonly StringChange[],
  index: number,
  today: string,
): number {
  return daysBetween(changes[index].date, changes[index - 1]?.date ?? today);
}

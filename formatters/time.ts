import dayjs from 'dayjs';
import 'dayjs/locale/es';
import type { TFunction } from 'i18next';
import { daysBetween, localDate } from '../model/calendar';
import type { Language } from '../model/language';

export function tickAge(at: string, now: Date, t: TFunction): string {
  const minutes = dayjs(now).diff(at, 'minute');
  const days = daysBetween(localDate(at), localDate(now));
  if (minutes < 5) {
    return t('tuner.age.now');
  }
  if (minutes < 60) {
    return t('tuner.age.minutes', { count: minutes });
  }
  return days === 0
    ? t('tuner.age.hours', { count: Math.floor(minutes / 60) })
    : t('tuner.age.days', { count: days });
}

export function clockTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function calendarDate(date: string, language: Language): string {
  return dayjs(date).locale(language).format('D MMM YYYY');
}

export function dateAndTime(at: string, language: Language): string {
  return `${calendarDate(at, language)}, ${dayjs(at).format('H:mm')}`;
}

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

export function tickAge(at: string, now: Date, t: TFunction): string {
  const minutes = dayjs(now).diff(at, 'minute');
  const days = dayjs(now)
    .startOf('day')
    .diff(dayjs(at).startOf('day'), 'day', true);
  if (minutes < 5) {
    return t('tuner.age.now');
  }
  if (minutes < 60) {
    return t('tuner.age.minutes', { count: minutes });
  }
  return days < 0.5
    ? t('tuner.age.hours', { count: Math.floor(minutes / 60) })
    : t('tuner.age.days', { count: Math.round(days) });
}

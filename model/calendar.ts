import dayjs from 'dayjs';

const DAY_MS = 86_400_000;

export function localDate(moment: Date | string): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** Calendar days, so time zones and clock changes do not count. */
export function daysBetween(from: string, to: string): number {
  return Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS);
}

import type { TFunction } from 'i18next';

export function signed(value: number): string {
  const whole = Math.round(value);
  return whole === 0 ? '0' : (whole > 0 ? '+' : '−') + Math.abs(whole);
}

export function oneDecimal(value: number, t: TFunction): string {
  return value.toFixed(1).replace('.', t('common.decimalMark'));
}

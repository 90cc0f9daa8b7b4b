export function signed(value: number): string {
  const whole = Math.round(value);
  return whole === 0 ? '0' : (whole > 0 ? '+' : '−') + Math.abs(whole);
}

export function oneDecimal(value: number, mark: string): string {
  return value.toFixed(1).replace('.', mark);
}

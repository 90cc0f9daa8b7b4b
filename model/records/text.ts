export const NAME_LIMIT = 60;

export type Checked<Value, Problem> =
  | { value: Value; problem?: undefined }
  | { value?: undefined; problem: Problem };

/** An emoji counts as one character. */
export function lengthOf(text: string): number {
  return [...text].length;
}

export function tidy(typed: string): string {
  return typed.normalize('NFC').trim();
}

export function checkName(typed: string): Checked<string, 'blank' | 'tooLong'> {
  const value = tidy(typed).replace(/\s+/g, ' ');
  if (/^[\s\u200B-\u200F\u2060]*$/.test(value)) {
    return { problem: 'blank' };
  }
  return lengthOf(value) > NAME_LIMIT ? { problem: 'tooLong' } : { value };
}

/** Case does not tell two names apart. */
export function isNameTaken(name: string, taken: readonly string[]): boolean {
  const wanted = name.toLowerCase();
  return taken.some(other => other.toLowerCase() === wanted);
}

/** The first of the names numbered from 1 that is not taken. */
export function freeName(
  numbered: (number: number) => string,
  taken: readonly string[],
): string {
  let number = 1;
  while (isNameTaken(numbered(number), taken)) {
    number++;
  }
  return numbered(number);
}

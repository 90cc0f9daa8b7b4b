/** Where each of `count` chords falls when nothing says: the words are shared out evenly. */
export function evenColumns(words: string, count: number): number[] {
  const starts = [...words.matchAll(/\S+/g)].map(({ index }) => index);
  return Array.from(
    { length: count },
    (_, i) =>
      starts[Math.max(i, Math.round((i * starts.length) / count))] ??
      words.length,
  );
}

/** The words sung from each chord's column to the next. A word is cut only between two chords of its own. */
export function cuesAt(words: string, columns: number[]): string[] {
  const cuts = columns.map((column, i) => {
    if (i === 0) {
      return 0;
    }
    const wordStart = words.lastIndexOf(' ', column) + 1;
    const wordIsFree = column < words.length && wordStart > columns[i - 1];
    return wordIsFree ? wordStart : column;
  });
  return cuts.map((cut, i) => {
    const end = cuts[i + 1] ?? words.length;
    const cue = words.slice(cut, end).trim().replace(/ +/g, ' ');
    const midWord = /^[^ -]{2}$/.test(words.slice(end - 1, end + 1));
    return cue && midWord ? `${cue}-` : cue;
  });
}

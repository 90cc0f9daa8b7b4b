import assert from 'node:assert/strict';
import { byId } from '../../content/byId';
import genres from '../../content/genres.json';
import { RHYTHMS } from '../../content/rhythmList';
import { BEATS } from '../../model/theory/meter';
import { SECTIONS, type Song } from '../../model/playback/song';
import { parseChord, transposeChord } from '../../model/theory/chords';

export function checkSongs(songs: Song[]): void {
  const charts = new Set<string>();
  for (const { id, genre, rhythmId, meter, key, minor, bars } of songs) {
    byId(genres, genre);
    assert.equal(
      byId(RHYTHMS, rhythmId).meter,
      meter,
      `${id}: its rhythm is in another meter`,
    );
    assert(bars.length >= 16, `${id}: under 16 bars`);
    assert(bars[0].section, `${id}: the first bar names no section`);
    for (const [i, { section, chords, beats }] of bars.entries()) {
      assert(
        !section || SECTIONS.includes(section),
        `${id}, bar ${i + 1}: unknown section`,
      );
      assert(
        beats % chords.length === 0,
        `${id}, bar ${i + 1}: its chords do not fit its beats`,
      );
      assert(
        beats === BEATS[meter] || (meter === '2/4' && [1, 3].includes(beats)),
        `${id}, bar ${i + 1}: ${beats} beats in ${meter}`,
      );
    }
    const inC = bars.flatMap(({ chords }) =>
      chords.map(symbol => transposeChord(parseChord(symbol), -key)),
    );
    assert.deepEqual(
      inC.at(-1),
      { root: 0, type: minor ? 'm' : 'major' },
      `${id}: does not end in its key`,
    );
    assert(
      !charts.has(JSON.stringify(inC)),
      `${id}: another song has the same chart`,
    );
    charts.add(JSON.stringify(inC));
  }
}

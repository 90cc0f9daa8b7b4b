import assert from 'node:assert/strict';
import { byId } from '../../content/byId';
import genres from '../../content/genres.json';
import { RHYTHMS } from '../../content/rhythmList';
import { SECTIONS, type Song } from '../../model/songs/song';
import { parseChord, transposeChord } from '../../model/theory/chords';
import { BEATS } from '../../model/theory/meter';
import { clashesOf } from './clashes';

const FEWEST_TITLED = 22;
const FEWEST_TITLED_MELODIES = 8;
const LONGEST_PHRASE = 6;

function checkBars({ id, rhythmId, meter, bars }: Song): void {
  const { slotsPerBeat } = byId(RHYTHMS, rhythmId);
  let phraseStart = 0;
  for (const [i, bar] of bars.entries()) {
    const { section, phrase, chords, beats, melody } = bar;
    const place = `${id}, bar ${i + 1}`;
    assert(
      section ? SECTIONS.some(known => known === section) : i > 0,
      `${place}: unknown section`,
    );
    assert(
      (beats * slotsPerBeat) % chords.length === 0,
      `${place}: its chords do not fit its beats`,
    );
    assert(
      [-1, 0, 1].includes(beats - BEATS[meter]),
      `${place}: ${beats} beats in ${meter}`,
    );
    assert.equal(
      Boolean(melody),
      Boolean(bars[0].melody),
      `${place}: a melody goes on every bar or on none`,
    );
    phraseStart = section || phrase ? i : phraseStart;
    assert(
      i - phraseStart < LONGEST_PHRASE,
      `${place}: its phrase is over ${LONGEST_PHRASE} bars`,
    );
  }
}

export function checkSong(song: Song): void {
  const { id, genre, rhythmId, meter, key, minor, origin, bars } = song;
  byId(genres, genre);
  assert.equal(
    byId(RHYTHMS, rhythmId).meter,
    meter,
    `${id}: its rhythm is in another meter`,
  );
  assert(
    !origin || (origin.source?.en && origin.source.es),
    `${id}: names no source`,
  );
  assert(bars.length >= 16, `${id}: under 16 bars`);
  checkBars(song);

  // A piece in minor may close on the major chord.
  const chords = bars.flatMap(bar => bar.chords.map(parseChord));
  const mode = minor ? 'm' : 'major';
  assert(
    chords.at(-1)?.root === key &&
      chords.find(({ root }) => root === key)?.type === mode,
    `${id}: is not in its key`,
  );

  const clashes = clashesOf(song);
  assert(
    clashes.length === 0,
    `${id}: its melody clashes with ${clashes.join(', ')}`,
  );
}

export function checkSongs(songs: Song[]): void {
  songs.forEach(checkSong);

  const charts = songs.map(({ key, bars }) =>
    JSON.stringify(
      bars.flatMap(({ chords }) =>
        chords.map(symbol => transposeChord(parseChord(symbol), -key)),
      ),
    ),
  );
  songs.forEach(({ id }, i) =>
    assert(
      charts.indexOf(charts[i]) === i,
      `${id}: another song has the same chart`,
    ),
  );
  for (const { id } of RHYTHMS) {
    assert(
      songs.some(song => song.rhythmId === id),
      `No song has the ${id} strum`,
    );
  }
  for (const { id } of genres) {
    assert(
      songs.some(song => song.genre === id),
      `No song is a ${id}`,
    );
  }

  const titled = songs.filter(song => song.origin);
  assert(
    titled.length >= FEWEST_TITLED,
    `Under ${FEWEST_TITLED} titled pieces`,
  );
  assert(
    titled.filter(song => song.bars[0].melody).length >= FEWEST_TITLED_MELODIES,
    `Under ${FEWEST_TITLED_MELODIES} titled pieces have their melody`,
  );
}

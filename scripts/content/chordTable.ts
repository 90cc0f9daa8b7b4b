import { CHORD_TYPES } from '../../model/theory/chords';
import { withBarre } from '../../model/theory/grips/hand';
import { searchGrips } from '../../model/theory/grips/search';
import type { Fingering } from '../../model/theory/neck';
import { TEMPLE_NATURAL } from '../../model/theory/tuning';

export const CHORDS_FILE = 'model/theory/grips/chords.json';

const ROOTS = 'C C# D Eb E F F# G G# A Bb B'.split(' ');

/** The shapes that players know, as frets/fingers in G C E A E order. They come first. */
const KNOWN_SHAPES: Record<string, string> = {
  C: '00030/00030 00033/00023',
  D: '22202/12304',
  E: '14020/14020 44420/23410',
  F: '20101/30102',
  G: '02323/01324',
  A: '21000/21000',
  Bb: '32111/32111',
  B: '43222/32111',
  Am: '20000/20000 20030/20030',
  Bm: '42222/31111',
  Cm: '03333/01111',
  Dm: '22101/34102',
  Em: '04023/03012 04020/03010',
  Fm: '10131/10243',
  'F#m': '21202/21304',
  Gm: '02313/02314',
  'G#m': '48464/14121',
  C7: '00010/00010',
  D7: '22232/11121',
  E7: '12020/12030',
  F7: '23131/23141',
  G7: '02121/02131',
  A7: '01000/01000',
  B7: '23222/12111',
  Am7: '00000/00000',
  Em7: '02020/01020',
  Cmaj7: '00020/00020',
};

function fromChart(chart: string): Fingering {
  const [frets, fingers] = chart
    .split('/')
    .map(digits => [...digits].map(Number).reverse());
  return withBarre(frets, fingers);
}

/** The text of chords.json, one chord a line. */
export function chordTable(): string {
  const lines = ROOTS.flatMap((rootName, root) =>
    CHORD_TYPES.map(type => {
      const id = rootName + (type === 'major' ? '' : type);
      const fingerings = searchGrips(
        { root, type },
        TEMPLE_NATURAL,
        KNOWN_SHAPES[id]?.split(' ').map(fromChart),
      );
      return JSON.stringify({ id, root, type, fingerings });
    }),
  );
  return `[\n${lines.join(',\n')}\n]\n`;
}

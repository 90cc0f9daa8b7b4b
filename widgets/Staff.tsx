import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Ellipse, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { sequence } from '../model/range';
import {
  accidentalsOf,
  letterOf,
  octaveOf,
  spellPlainly,
} from '../model/theory/spelling';
import { DrawingLabel } from './DrawingLabel';

const WIDTH = 240;
const NOTE_X = 150;
const STEP = 7;
/** Its curl is centred on the G line, at the origin. */
const TREBLE_CLEF =
  'M1 6C-8 2-5-12 5-11C18-9 18 12 2 13C-17 13-19-8-6-20C4-29 11-36 9-50C8-58 0-54-1-40L6 24C7 35-8 36-7 26';
/** Steps count lines and spaces up from the bottom line, E4. */
const BOTTOM_LINE = 4 * 7 + 2;

const Sheet = styled.View`
  align-self: center;
`;

export function Staff({ midi }: { midi: number }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const spelling = spellPlainly(midi);
  const step = 7 * octaveOf(midi, spelling) + letterOf(spelling) - BOTTOM_LINE;
  const accidental = ['♭', '', '♯'][accidentalsOf(spelling) + 1];
  const topStep = Math.max(11, step + 2);
  const yOf = (at: number): number => (topStep - at) * STEP;
  const ledgers = sequence(14, -5)
    .map(line => 2 * line)
    .filter(at => (at < 0 && at >= step) || (at > 8 && at <= step));
  const place = t(step % 2 === 0 ? 'music.staffLine' : 'music.staffSpace', {
    number: Math.floor(step / 2) + 1,
  });

  return (
    <Sheet accessible role="img" aria-label={`${place} ${accidental}`.trim()}>
      <Svg
        width={WIDTH}
        height={yOf(Math.min(-4, step - 2))}
        stroke={theme.text}
        fill="none"
        strokeLinecap="round"
      >
        <Path
          d={
            sequence(5)
              .map(line => `M0 ${yOf(2 * line)}H${WIDTH}`)
              .join('') +
            ledgers.map(at => `M${NOTE_X - 16} ${yOf(at)}h32`).join('')
          }
          stroke={theme.dim}
          strokeWidth={1.5}
        />
        <Path
          d={TREBLE_CLEF}
          transform={`translate(32 ${yOf(2)})`}
          strokeWidth={3}
        />
        <Ellipse
          rx={9}
          ry={6}
          transform={`translate(${NOTE_X} ${yOf(step)}) rotate(-20)`}
          fill={theme.text}
        />
        <Path
          d={
            step < 4
              ? `M${NOTE_X + 8} ${yOf(step) - 2}v-44`
              : `M${NOTE_X - 8} ${yOf(step) + 2}v44`
          }
          strokeWidth={2}
        />
      </Svg>
      <DrawingLabel
        at={[NOTE_X - 28, yOf(step) - (accidental === '♭' ? 5 : 0)]}
        text={accidental}
        size={32}
      />
    </Sheet>
  );
}

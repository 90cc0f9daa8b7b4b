import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { usePlayback } from '../../hooks/usePlayback';
import { usePlayingTuning, useTuningCaption } from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import { clamp } from '../../model/range';
import {
  chordPitches,
  transposeChord,
  type Chord,
} from '../../model/theory/chords';
import { chordNotes, gripsOf } from '../../model/theory/grips';
import { chordsOfKey } from '../../model/theory/keys';
import {
  simplified,
  spellInKey,
  transposeKey,
  type Key,
} from '../../model/theory/spelling';
import { Caption, Lettering, Strong, Wrap } from '../../Primitives';
import { ChordDialog } from '../../widgets/ChordDialog';
import { Touchable } from '../../widgets/Touchable';

/** The tiles share whatever height is spare. */
const Tiles = styled(Wrap)`
  flex-grow: 1;
  align-content: stretch;
`;

export const Tile = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  min-width: 30%;
  min-height: 52px;
  padding: 2px;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: 4px;
`;

interface Props {
  /** The key of the shapes. */
  shapes: Key;
  /** With one, a tile says what its shape sounds as; without, its degree and notes. */
  capo?: number;
}

/** A key's chords. Each plays, and shows its grip. */
export function ChordTiles({ shapes, capo }: Props): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const tuningCaption = useTuningCaption();
  const { play } = usePlayback();
  const [opened, setOpened] = useState<Chord | null>(null);
  const fret = capo ?? 0;
  const soundOf = (shape: Chord): Chord => transposeChord(shape, fret);
  const soundName = (shape: Chord): string =>
    names.chord(soundOf(shape), transposeKey(shapes, fret));
  const notesOf = (chord: Chord): string =>
    chordPitches(chord)
      .map(pitch => names.note(simplified(spellInKey(pitch, shapes))))
      .join(' ');
  const { width, height } = useWindowDimensions();
  const scale = clamp(Math.min(width / 340, height / 640), {
    min: 1,
    max: 1.8,
  });
  const fontSize = Math.round(scale * (capo === undefined ? 24 : 20));

  function open(shape: Chord): void {
    setOpened(shape);
    play(chordPerformance(chordNotes(soundOf(shape), tuning, fret)));
  }

  return (
    <Tiles>
      {chordsOfKey(shapes).map(shape => (
        <Tile
          key={shape.degree}
          aria-label={
            capo === undefined
              ? undefined
              : t('tools.capo.shapeSoundsAs', {
                  shape: names.chord(shape, shapes),
                  chord: soundName(shape),
                })
          }
          onPress={() => open(shape)}
        >
          <Caption $centred>
            {capo === undefined
              ? shape.degree
              : `${names.chord(shape, shapes)} →`}
          </Caption>
          <Strong $centred style={{ fontSize }}>
            {soundName(shape)}
          </Strong>
          {capo === undefined && (
            <Lettering $size={Math.round(13 * scale)} $tone="dim">
              {notesOf(shape)}
            </Lettering>
          )}
        </Tile>
      ))}
      {opened && (
        <ChordDialog
          name={names.chord(opened, shapes)}
          fingering={gripsOf(soundOf(opened), tuning, fret).at(0)}
          caption={
            fret > 0
              ? t('tools.capo.soundsAs', { capo, chord: soundName(opened) })
              : tuningCaption
          }
          onPlay={() => open(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Tiles>
  );
}

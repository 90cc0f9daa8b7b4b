import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFingering } from '../formatters/fingering';
import type { Chord } from '../model/theory/chords';
import type { Fingering } from '../model/theory/neck';
import { Group } from '../Primitives';
import { fitBoard } from './boardLayout';
import { CheckChordButton } from './CheckChordButton';
import { Fretboard } from './Fretboard';
import { gripBoard } from './marks';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  fingering: Fingering;
  width: number;
  /** The most that it may take. */
  height?: number;
  /** Each course's note, to show in place of its finger. */
  noteNames?: string[];
  /** Offers "Check my chord", under this chord's name. */
  checkAs?: Chord;
  onPlay(): void;
}

export function ChordDiagram({
  name,
  fingering,
  width,
  height = Math.min(1.45 * width, 214),
  noteNames,
  checkAs,
  onPlay,
}: Props): ReactElement {
  const { t } = useTranslation();
  const board = gripBoard(fingering);
  const diagram = (
    <Touchable
      rapid
      testID="diagram"
      aria-label={t('music.diagram', {
        name,
        grip: describeFingering(fingering, t),
        notes: noteNames?.join(', ') ?? '',
      }).trim()}
      onPress={onPlay}
    >
      <Fretboard
        {...board}
        {...fitBoard({ width, height }, board.fretCount)}
        marks={board.marks.map((mark, course) =>
          noteNames ? { ...mark, label: noteNames[course] } : mark,
        )}
      />
    </Touchable>
  );
  return checkAs ? (
    <Group>
      {diagram}
      <CheckChordButton
        tone="outline"
        aria-label={`${t('screens.ChordCheck')}: ${name}`}
        chord={checkAs}
        fingering={fingering}
      />
    </Group>
  ) : (
    diagram
  );
}

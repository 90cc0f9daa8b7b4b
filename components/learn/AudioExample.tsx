import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { useCue, usePlayback, usePreparedNotes } from '../../hooks/usePlayback';
import { useLessonTuning } from '../../hooks/useTuning';
import {
  parseChordList,
  type StrumExample,
  type TabExample,
} from '../../model/lessons/lesson';
import { parseTab, tabPerformance } from '../../model/lessons/tablature';
import {
  fixedPerformance,
  type Performance,
} from '../../model/playback/performance';
import {
  beatsOf,
  gridOf,
  parseGrid,
  strumBar,
  type Grid,
} from '../../model/playback/rhythm';
import { stringNotes } from '../../model/theory/neck';
import { Group, Strong, Wrap } from '../../Primitives';
import { PlayButton } from '../../widgets/PlayButton';
import { StrumGrid } from '../../widgets/StrumGrid';
import { useNames } from '../../hooks/useNames';
import { naturalShapes } from '../../model/theory/grips';
import { Tablature } from './Tablature';

const BarName = styled(Strong)<{ $current: boolean }>`
  padding: 0 4px;
  color: ${({ theme, $current }) => ($current ? theme.page : theme.text)};
  background-color: ${({ theme, $current }) => ($current ? theme.accent : theme.page)};
`;

function gridFor(example: StrumExample): Grid {
  return 'grid' in example
    ? parseGrid(example.grid)
    : gridOf(byId(RHYTHMS, example.rhythmId));
}

function strumPerformance(
  example: StrumExample,
  midi: readonly number[],
): Performance {
  const grid = gridFor(example);
  return fixedPerformance(
    parseChordList(example.bars).flatMap(
      ({ chord, number: beats = beatsOf(grid) }, bar) => [
        ...strumBar(
          grid,
          {
            bar,
            beats,
            voicings: [stringNotes(midi, naturalShapes(chord)[0].frets)],
          },
          () => example.bpm,
        ),
      ],
    ),
  );
}

function Score({
  example,
  playing,
}: {
  example: StrumExample | TabExample;
  playing: boolean;
}): ReactElement {
  const names = useNames();
  const bar = useCue(playing, 'bar');
  const beat = useCue(playing, 'beat');
  if ('tab' in example) {
    return <Tablature columns={parseTab(example.tab)} current={beat} />;
  }
  const grid = gridFor(example);
  return (
    <>
      <StrumGrid
        grid={grid}
        beat={beat === null ? null : beat % beatsOf(grid)}
      />
      <Wrap>
        {parseChordList(example.bars).map(({ chord, number: beats }, i) => (
          <BarName key={i} $current={i === bar}>
            {names.chord(chord)}
            {beats && ` (${beats}/4)`}
          </BarName>
        ))}
      </Wrap>
    </>
  );
}

export function AudioExample({
  example,
}: {
  example: StrumExample | TabExample;
}): ReactElement {
  const { t } = useTranslation();
  const { midi } = useLessonTuning();
  const { playing, play, stop } = usePlayback();
  const sound =
    'tab' in example
      ? tabPerformance(example, midi)
      : strumPerformance(example, midi);
  usePreparedNotes(sound.notes);
  return (
    <Group>
      <Score example={example} playing={playing} />
      <PlayButton
        label={t('learn.listen', { bpm: example.bpm })}
        playing={playing}
        onPlay={() => play(sound)}
        onStop={stop}
      />
    </Group>
  );
}

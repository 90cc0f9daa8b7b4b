import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { usePlayback } from '../../hooks/usePlayback';
import {
  useHomeKey,
  usePlayingTuning,
  useTuningCaption,
} from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import type { Chord } from '../../model/theory/chords';
import { chordsOfKey } from '../../model/theory/keys';
import { spellScale } from '../../model/theory/scales';
import { Caption, Group, Strong, Title, Wrap } from '../../Primitives';
import { ChordDialog } from '../../widgets/ChordDialog';
import { KeyGrid } from '../../widgets/NoteGrid';
import { Screen } from '../../widgets/Screen';
import { Touchable } from '../../widgets/Touchable';
import { useNames } from '../../hooks/useNames';
import { chordNotes, gripsOf } from '../../model/theory/grips';

const Tile = styled(Touchable)`
  flex-grow: 1;
  min-width: 30%;
  padding: 4px 8px;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: 4px;
`;

export function KeyChordsScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const caption = useTuningCaption();
  const { play } = usePlayback();
  const [key, setKey] = useState(useHomeKey());
  const [opened, setOpened] = useState<Chord | null>(null);

  function open(chord: Chord): void {
    setOpened(chord);
    play(chordPerformance(chordNotes(chord, tuning)));
  }

  return (
    <Screen>
      <Group>
        <Title>{names.key(key)}</Title>
        <Caption $centred>
          {spellScale(key.tonic, key.minor ? 'naturalMinor' : 'major')
            .map(names.note)
            .join(' · ')}
        </Caption>
        <Wrap>
          {chordsOfKey(key).map(chord => (
            <Tile key={chord.degree} onPress={() => open(chord)}>
              <Caption $centred>{chord.degree}</Caption>
              <Strong $centred>{names.chord(chord, key)}</Strong>
            </Tile>
          ))}
        </Wrap>
      </Group>
      <KeyGrid label={t('tools.key')} value={key} onChange={setKey} />
      {opened && (
        <ChordDialog
          name={names.chord(opened, key)}
          fingering={gripsOf(opened, tuning).at(0)}
          caption={caption}
          onPlay={() => open(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCue, usePlayback } from '../../hooks/usePlayback';
import {
  useHomeKey,
  usePlayingTuning,
  useTuningCaption,
} from '../../hooks/useTuning';
import { melodyPerformance } from '../../model/playback/performance';
import { lowestNote, positionsOf } from '../../model/theory/neck';
import { SCALE_TYPES, scaleNotes, spellScale } from '../../model/theory/scales';
import { pitchOf, type Spelling } from '../../model/theory/spelling';
import { Caption, Group, Headline } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Choice } from '../../widgets/Choice';
import type { Mark } from '../../widgets/Fretboard';
import { Neck } from '../../widgets/Neck';
import { NoteGrid } from '../../widgets/NoteGrid';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';
import type { ScreenProps } from '../routes';

const FRETS = 12;

function ScaleNeck({
  scale,
  playing,
}: {
  scale: Spelling[];
  playing: boolean;
}): ReactElement {
  const names = useNames();
  const tuning = usePlayingTuning();
  const sounding = useCue(playing, 'beat');
  const marks = scale.flatMap((note, degree) =>
    positionsOf(pitchOf(note), tuning.midi, FRETS).map((position): Mark => ({
      ...position,
      label: names.note(note),
      ...(sounding !== null && sounding % scale.length === degree
        ? { tone: 'text' }
        : { hollow: degree > 0 }),
    })),
  );
  return <Neck tuning={tuning} fretCount={FRETS} marks={marks} />;
}

export function ScalesScreen({ route }: ScreenProps<'Scales'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { midi } = usePlayingTuning();
  const { tonic } = useHomeKey();
  const [root, setRoot] = useState(route.params?.root ?? tonic);
  const [type, setType] = useState(route.params?.type ?? SCALE_TYPES[0]);
  const [choosing, setChoosing] = useState(false);
  const { playing, play, stop } = usePlayback();
  const scale = spellScale(root, type);
  // The old scale must not play on under the new picture.
  useEffect(() => stop, [stop, root, type]);

  return (
    <Screen
      foot={
        <PlayButton
          main
          playing={playing}
          onStop={stop}
          onPlay={() =>
            play(
              melodyPerformance(scaleNotes(lowestNote(root, midi), type), 0.45),
            )
          }
        />
      }
    >
      <Button
        icon={choosing ? 'chevron-up' : 'chevron-down'}
        aria-expanded={choosing}
        label={names.scale(root, type)}
        onPress={() => setChoosing(!choosing)}
      />
      {choosing && (
        <>
          <NoteGrid
            label={t('music.root')}
            value={root}
            spell={pitch => spellScale(pitch, type)[0]}
            onChange={setRoot}
          />
          <Choice
            label={t('music.type')}
            options={SCALE_TYPES}
            value={type}
            nameOf={each => t(`music.scales.${each}`)}
            onChange={setType}
          />
        </>
      )}
      <Group>
        <Headline $centred>{scale.map(names.note).join('  ')}</Headline>
        <Caption $centred>
          {t('tools.rootsFilled')} {useTuningCaption()}
        </Caption>
      </Group>
      <ScaleNeck scale={scale} playing={playing} />
    </Screen>
  );
}

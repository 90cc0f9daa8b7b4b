import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '../../hooks/services';
import { useSetting } from '../../hooks/store';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { useHomeKey } from '../../hooks/useTuning';
import { oneDecimal } from '../../formatters/numbers';
import { hzOfMidi, pitchClass } from '../../model/theory/pitch';
import type { ScreenProps } from '../routes';
import { Title } from '../../Primitives';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { Choice } from '../../widgets/Choice';
import { NoteGrid } from '../../widgets/NoteGrid';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';

const OCTAVES = [2, 3, 4, 5];
const midiOf = (pitch: number, octave: number): number =>
  12 * (octave + 1) + pitch;

export function DroneScreen({ route }: ScreenProps<'Drone'>): ReactElement {
  const { t } = useTranslation();
  const [a4Hz] = useSetting('a4Hz');
  const { tonic } = useHomeKey();
  const [midi, setMidi] = useState(midiOf(route.params?.root ?? tonic, 3));
  const tone = useServiceWhileInFront(SustainedTone);
  const playing = useLive(tone.hz) !== null;
  const octave = Math.floor(midi / 12) - 1;
  const hz = hzOfMidi(midi, a4Hz);

  function change(next: number): void {
    setMidi(next);
    if (playing) {
      tone.play(hzOfMidi(next, a4Hz));
    }
  }

  return (
    <Screen
      foot={
        <PlayButton
          playing={playing}
          onPlay={() => tone.play(hz)}
          onStop={tone.stop}
        />
      }
    >
      <Title>
        {useNames().pitch(midi)} · {t('music.hertz', { hz: oneDecimal(hz, t) })}
      </Title>
      <NoteGrid
        label={t('tools.note')}
        value={pitchClass(midi)}
        onChange={pitch => change(midiOf(pitch, octave))}
      />
      <Choice
        label={t('tools.octave')}
        options={OCTAVES}
        value={octave}
        nameOf={String}
        onChange={next => change(midiOf(pitchClass(midi), next))}
      />
    </Screen>
  );
}

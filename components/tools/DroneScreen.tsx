import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { oneDecimal } from '../../formatters/numbers';
import { useLive, useService } from '../../hooks/services';
import { useSetting } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import { useTool } from '../../hooks/useTool';
import { useHomeKey } from '../../hooks/useTuning';
import { hzOfMidi, pitchClass } from '../../model/theory/pitch';
import { Centred, Lettering } from '../../Primitives';
import { Drone } from '../../services/sound/Drone';
import { Choice } from '../../widgets/Choice';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { NoteRing } from './NoteRing';
import { ringSize } from './ring';

const OCTAVES = [2, 3, 4, 5];
const FIRST_OCTAVE = 3;
const BESIDES_RING = 340;

const midiOf = (pitch: number, octave: number): number =>
  12 * (octave + 1) + pitch;

const Stage = styled(Centred)`
  flex-grow: 1;
  justify-content: center;
`;

export function DroneScreen({ route }: ScreenProps<'Drone'>): ReactElement {
  const { t } = useTranslation();
  const [a4Hz] = useSetting('a4Hz');
  const { tonic } = useHomeKey();
  const size = ringSize(useWindowDimensions(), BESIDES_RING);
  const drone = useService(Drone);
  const { running, stop } = useTool('drone');
  const midi = useLive(drone.midi) ?? midiOf(tonic, FIRST_OCTAVE);
  const octave = Math.floor(midi / 12) - 1;

  const suggested = route.params?.root;
  useLayoutEffect(() => {
    if (suggested !== undefined) {
      drone.midi.set(midiOf(suggested, FIRST_OCTAVE));
    }
  }, [drone, suggested]);

  return (
    <Screen
      foot={
        <PlayButton
          main
          playing={running}
          onPlay={() => drone.start(midi)}
          onStop={stop}
        />
      }
    >
      <Stage>
        <NoteRing
          label={t('tools.note')}
          size={size}
          pitch={pitchClass(midi)}
          sounding={running}
          onChange={pitch => drone.midi.set(midiOf(pitch, octave))}
        >
          <Lettering $size={size / 6.5} $tone={running ? 'page' : 'text'}>
            {useNames().pitch(midi)}
          </Lettering>
          <Lettering $size={size / 16} $tone={running ? 'page' : 'dim'}>
            {t('music.hertz', {
              hz: oneDecimal(hzOfMidi(midi, a4Hz), t('common.decimalMark')),
            })}
          </Lettering>
        </NoteRing>
      </Stage>
      <Choice
        label={t('tools.octave')}
        options={OCTAVES}
        value={octave}
        nameOf={String}
        onChange={next => drone.midi.set(midiOf(pitchClass(midi), next))}
      />
    </Screen>
  );
}

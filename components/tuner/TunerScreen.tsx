import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLivePart, useService, useServices } from '../../hooks/services';
import { useHandler } from '../../hooks/useLatest';
import { useMicrophone } from '../../hooks/useMicrophone';
import { useMicrophoneReason } from '../../hooks/useMicrophoneReason';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { hzOfMidi } from '../../model/theory/pitch';
import { Fill } from '../../Primitives';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { StringTuner } from '../../services/StringTuner';
import { selectSession, selectTuning } from '../../slices/tuning';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { Line } from './Banner';
import { Guidance } from './Guidance';
import { Headstock } from './headstock/Headstock';
import { StringDial } from './StringDial';
import { TickAnnouncer } from './TickAnnouncer';
import { TunerHeader } from './TunerHeader';

/** The tuner is deaf while a tone sounds, so the tone is short unless it is all there is. */
const TONE_SECONDS = { listening: 3, byEar: 10 };

const Help = styled.View`
  padding: 8px;
`;

export function TunerScreen({
  navigation,
}: ScreenProps<'Tuner'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useServices();
  const tuner = useService(StringTuner);
  const tone = useServiceWhileInFront(SustainedTone);
  const tonePlaying = useLivePart(
    tone.hz,
    hz => hz !== null && navigation.isFocused(),
  );
  const { explaining, mayListen } = useMicrophoneReason();
  const trouble = useMicrophone('measure', mayListen ? tuner.hear : null);
  useFocusEffect(tuner.clear);

  // Reads the store only when called, so that a tap on a peg does not render the whole screen.
  function playTone(): void {
    const state = store.getState();
    const midi = selectTuning(state).midi[selectSession(state).selected];
    tone.play(
      hzOfMidi(midi, state.settings.a4Hz),
      TONE_SECONDS[trouble ? 'byEar' : 'listening'],
    );
  }

  const select = useHandler((string: number) => {
    tuner.select(string);
    if (trouble || tonePlaying) {
      playTone();
    }
  });

  return (
    <Fill>
      <TunerHeader
        tonePlaying={tonePlaying}
        onToggleTone={() => (tonePlaying ? tone.stop() : playTone())}
      />
      <Screen flush>
        {trouble ? (
          <Help>
            <MicrophoneHelp {...trouble} meanwhile={t('tuner.referenceMode')} />
          </Help>
        ) : (
          <>
            <StringDial explaining={explaining} />
            <TickAnnouncer />
            {explaining ? <Line /> : <Guidance tonePlaying={tonePlaying} />}
          </>
        )}
        <Headstock onSelect={select} />
      </Screen>
    </Fill>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLivePart, useService } from '../../hooks/services';
import { useAppSelector, useSetting } from '../../hooks/store';
import { useMicrophone } from '../../hooks/useMicrophone';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { hzOfMidi } from '../../model/theory/pitch';
import type { ScreenProps } from '../routes';
import { Fill, Inset } from '../../Primitives';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { StringTuner } from '../../services/StringTuner';
import { selectSession, selectTuning } from '../../slices/tuning';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import { useHandler } from '../../hooks/useLatest';
import { useNames } from '../../hooks/useNames';
import { Dial } from './dial/Dial';
import { PitchTrace } from './dial/PitchTrace';
import { Guidance } from './Guidance';
import { Headstock } from './headstock/Headstock';
import { TickAnnouncer } from './TickAnnouncer';
import { TunerHeader } from './TunerHeader';
import { TunerTools } from './TunerTools';

/** The tuner is deaf while a tone sounds, so the tone is short unless it is all there is. */
const TONE_SECONDS = { listening: 3, byEar: 10 };
/** Under this height the extra tools make way for the pegs. */
const SHORT_SCREEN = 630;

export function TunerScreen({
  navigation,
}: ScreenProps<'Tuner'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = useAppSelector(selectTuning);
  const session = useAppSelector(selectSession);
  const [a4Hz] = useSetting('a4Hz');
  const [trace] = useSetting('pitchTrace');
  const tuner = useService(StringTuner);
  const tone = useServiceWhileInFront(SustainedTone);
  const tonePlaying = useLivePart(
    tone.hz,
    hz => hz !== null && navigation.isFocused(),
  );
  const trouble = useMicrophone('measure', tuner.hear);
  const short = useWindowDimensions().height < SHORT_SCREEN;
  useFocusEffect(tuner.clear);

  function playTone(string: number): void {
    tone.play(
      hzOfMidi(tuning.midi[string], a4Hz),
      TONE_SECONDS[trouble ? 'byEar' : 'listening'],
    );
  }

  const select = useHandler((string: number) => {
    tuner.select(string);
    if (trouble || tonePlaying) {
      playTone(string);
    }
  });
  const toggleTone = useHandler(() =>
    tonePlaying ? tone.stop() : playTone(session.selected),
  );

  const tools = (
    <TunerTools tonePlaying={tonePlaying} onToggleTone={toggleTone} />
  );
  return (
    <Fill>
      <TunerHeader tuning={tuning} session={session}>
        {!short && tools}
      </TunerHeader>
      <Screen flush>
        {trouble ? (
          <Inset>
            <MicrophoneHelp {...trouble} meanwhile={t('tuner.referenceMode')} />
          </Inset>
        ) : (
          <>
            <Dial
              compact={short}
              readout={tuner.readout}
              nameOf={midi =>
                names.string(
                  tuning,
                  midi === undefined
                    ? session.selected
                    : tuning.midi.indexOf(midi),
                )
              }
            />
            {trace && <PitchTrace readout={tuner.readout} />}
            <TickAnnouncer />
            <Guidance tonePlaying={tonePlaying} />
          </>
        )}
        <Headstock
          tuning={tuning}
          session={session}
          advice={tuner.advice}
          onSelect={select}
        />
        {short && tools}
      </Screen>
    </Fill>
  );
}

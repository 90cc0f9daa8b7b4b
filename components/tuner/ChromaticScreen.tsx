import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSetting } from '../../hooks/store';
import { useMicrophone } from '../../hooks/useMicrophone';
import type { AudioFrame } from '../../model/audio/frames';
import { ChromaticTuner } from '../../model/tuner/ChromaticTuner';
import type { Readout } from '../../model/tuner/Needle';
import { Caption, Inset, Strong } from '../../Primitives';
import { Live } from '../../services/Live';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';
import { Dial } from './dial/Dial';
import { PitchTrace } from './dial/PitchTrace';

const Middle = styled.View`
  flex-grow: 1;
  justify-content: center;
`;

export function ChromaticScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [a4Hz] = useSetting('a4Hz');
  const [readout, hear] = useMemo(() => {
    const tuner = new ChromaticTuner(a4Hz);
    const live = new Live<Readout | null>(null);
    return [live, (frame: AudioFrame) => live.set(tuner.hear(frame))];
  }, [a4Hz]);
  const trouble = useMicrophone('measure', hear);

  return trouble ? (
    <Screen>
      <MicrophoneHelp {...trouble} />
    </Screen>
  ) : (
    <Screen flush>
      <Middle>
        <Dial
          readout={readout}
          nameOf={midi => (midi === undefined ? '–' : names.pitch(midi))}
        />
        <PitchTrace readout={readout} />
        <Inset>
          <Strong $centred>
            {t('tuner.chromatic.invitation', {
              low: names.pitch(36),
              high: names.pitch(88),
            })}
          </Strong>
          <Caption $centred>{t('tuner.chromatic.detail')}</Caption>
        </Inset>
      </Middle>
    </Screen>
  );
}

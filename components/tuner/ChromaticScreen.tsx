import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useChromaticTuner } from '../../hooks/useChromaticTuner';
import { useMicrophone } from '../../hooks/useMicrophone';
import { useNames } from '../../hooks/useNames';
import { useSize } from '../../hooks/useSize';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import { ChromaticGuidance } from './ChromaticGuidance';
import { Dial } from './dial/Dial';
import { PitchTrace } from './dial/PitchTrace';
import { NoteKeys } from './NoteKeys';

const TraceArea = styled.View`
  flex-grow: 1;
  min-height: 64px;
  margin: 12px;
`;

export function ChromaticScreen(): ReactElement {
  const names = useNames();
  const tuner = useChromaticTuner();
  const trouble = useMicrophone('measure', tuner.hear);
  const [traceSize, measured] = useSize();

  return trouble ? (
    <Screen>
      <MicrophoneHelp {...trouble} />
    </Screen>
  ) : (
    <Screen flush>
      <Dial
        readout={tuner.readout}
        nameOf={midi => (midi === undefined ? '–' : names.pitch(midi))}
      />
      <ChromaticGuidance tuner={tuner} />
      <NoteKeys readout={tuner.readout} />
      <TraceArea {...measured}>
        {traceSize && (
          <PitchTrace
            readout={tuner.readout}
            box={{ left: 0, top: 0, ...traceSize }}
          />
        )}
      </TraceArea>
    </Screen>
  );
}

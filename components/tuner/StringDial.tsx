import { memo, type ReactElement } from 'react';
import { useLive, useService } from '../../hooks/services';
import { useAppSelector, useSetting } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import type { Size } from '../../hooks/useSize';
import { StringTuner } from '../../services/StringTuner';
import { selectSession, selectTuning } from '../../slices/tuning';
import { Dial } from './dial/Dial';
import { MicrophoneReason } from './MicrophoneReason';
import { StrumColumns } from './strum/StrumColumns';

const reason = (size: Size): ReactElement => <MicrophoneReason size={size} />;

/** The selected string's dial. It gives way to a strum's columns, and at first to why the microphone is wanted. */
export const StringDial = memo(({ explaining }: { explaining: boolean }) => {
  const names = useNames();
  const tuner = useService(StringTuner);
  const tuning = useAppSelector(selectTuning);
  const selected = useAppSelector(state => selectSession(state).selected);
  const [withTrace] = useSetting('pitchTrace');
  const strum = useLive(tuner.strum);
  const columns = strum
    ? (size: Size) => <StrumColumns size={size} tuning={tuning} strum={strum} />
    : undefined;

  return (
    <Dial
      readout={tuner.readout}
      nameOf={(midi = tuning.midi[selected]) =>
        names.string(
          tuning,
          midi === tuning.midi[selected] ? selected : tuning.midi.indexOf(midi),
        )
      }
      withTrace={withTrace}
      subject={selected}
      instead={explaining ? reason : columns}
    />
  );
});

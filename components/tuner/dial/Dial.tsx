import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLivePart } from '../../../hooks/services';
import { useSize, type Size } from '../../../hooks/useSize';
import type { Readout } from '../../../model/tuner/Needle';
import type { Live } from '../../../services/Live';
import { DialFace } from './DialFace';
import { DialNeedle } from './DialNeedle';
import { LEAST_HEIGHT, dialGeometry, fullHeight } from './geometry';
import { NoteHub } from './NoteHub';
import { PitchTrace } from './PitchTrace';
import { Readings } from './Readings';

const styles = StyleSheet.create({
  // The dial has first call on spare height.
  area: { flexGrow: 6, minHeight: LEAST_HEIGHT },
});

interface Props {
  readout: Live<Readout | null>;
  /** Names the note being read against, or the one to show when idle. */
  nameOf(targetMidi: number | undefined): string;
  withTrace?: boolean;
  /** The trace starts afresh when this changes. */
  subject?: unknown;
  /** Draws something else in the dial's place. */
  instead?(size: Size): ReactNode;
}

export function Dial({
  readout,
  nameOf,
  withTrace = false,
  subject,
  instead,
}: Props): ReactElement {
  const [size, measured] = useSize();
  const maxHeight = fullHeight(useSafeAreaFrame().width, withTrace);
  const name = nameOf(useLivePart(readout, now => now?.targetMidi));
  const dial = useMemo(
    () => size && dialGeometry(size, withTrace),
    [size, withTrace],
  );

  return (
    <View testID="dial" style={[styles.area, { maxHeight }]} {...measured}>
      {size && instead?.(size)}
      {dial && !instead && (
        <>
          <DialFace readout={readout} dial={dial} />
          <DialNeedle readout={readout} dial={dial} shows="otherCents" />
          <DialNeedle readout={readout} dial={dial} shows="cents" />
          <NoteHub readout={readout} dial={dial} name={name} />
          <Readings
            readout={readout}
            dial={dial}
            crowded={withTrace && !dial.strip}
          />
          {withTrace && (
            <PitchTrace
              readout={readout}
              box={dial.strip ?? dial.left}
              subject={subject}
            />
          )}
        </>
      )}
    </View>
  );
}

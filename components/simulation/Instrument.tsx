import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { usePlayableNeck } from '../../hooks/usePlayableNeck';
import type { Size } from '../../hooks/useSize';
import { usePlayingTuning } from '../../hooks/useTuning';
import { neckLayout } from '../../model/simulation/layout';
import { noteAt } from '../../model/theory/neck';
import { spellPlainly } from '../../model/theory/spelling';
import { gaugeOf } from '../../model/theory/tuning';
import { endsDoubleTap } from '../../widgets/Touchable';
import { bodyOf } from './body';
import { InstrumentDrawing } from './InstrumentDrawing';
import { CONTROLS_HEIGHT, NeckControls } from './NeckControls';
import { NeckLettering } from './NeckLettering';
import { VibratingString } from './VibratingString';

const styles = StyleSheet.create({ surface: { overflow: 'hidden' } });

/** All of the surface takes touches, so a strum can begin and end clear of the strings. */
export function Instrument({ width, height }: Size): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const mirrored = useTheme().leftHanded;
  const { midi } = usePlayingTuning();
  const [position, setPosition] = useState(1);
  const [palmMute, setPalmMute] = useState(false);
  // Sideways, the controls fit under the neck, beside the body.
  const drawn = width > 1.5 * height ? height : height - CONTROLS_HEIGHT;
  const layout = useMemo(
    () => neckLayout(width, drawn, position),
    [width, drawn, position],
  );
  const { gesture, frets, vibrations, setStray, mute, liftFrets } =
    usePlayableNeck(layout, palmMute);
  const noteNames = frets.map((fret, course) =>
    names.note(spellPlainly(noteAt(midi, { course, fret }))),
  );
  const ends = [layout.wireX[0], Math.max(0, width - bodyOf(layout).bridgeX)];
  const [left, right] = mirrored ? ends.reverse() : ends;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="neck"
          accessible
          role="img"
          aria-label={t('tools.simulation.neck', {
            notes: [...noteNames].reverse().join(', '),
          })}
          style={[styles.surface, { height: drawn }]}
          onStartShouldSetResponderCapture={touch => {
            setStray(endsDoubleTap(touch));
            return false;
          }}
        >
          <InstrumentDrawing layout={layout} mirrored={mirrored} />
          {layout.stringY.map((y, string) => (
            <VibratingString
              key={string}
              y={y}
              left={left}
              right={right}
              thick={gaugeOf(midi, string) === 'thick'}
              ref={vibrations[string]}
            />
          ))}
          <NeckLettering
            layout={layout}
            mirrored={mirrored}
            frets={frets}
            noteNames={noteNames}
          />
        </View>
      </GestureDetector>
      <NeckControls
        layout={layout}
        width={drawn === height ? layout.wireX[layout.fretCount] - 16 : width}
        mirrored={mirrored}
        palmMute={palmMute}
        onMove={setPosition}
        onLift={liftFrets}
        onPalmMute={setPalmMute}
        onMute={mute}
      />
    </>
  );
}

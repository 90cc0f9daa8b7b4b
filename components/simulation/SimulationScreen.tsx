import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { usePlayingTuning, useTuningCaption } from '../../hooks/useTuning';
import { LAST_FRET, neckLayout } from '../../model/simulation/layout';
import { noteAt } from '../../model/theory/neck';
import { spellPlainly } from '../../model/theory/spelling';
import { gaugeOf } from '../../model/theory/tuning';
import { Caption, Fill, Row } from '../../Primitives';
import { Button, OptionButton } from '../../widgets/Button';
import { useNames } from '../../hooks/useNames';
import { useSize } from '../../hooks/useSize';
import { NeckDrawing } from './NeckDrawing';
import { usePlayableNeck } from '../../hooks/usePlayableNeck';
import { VibratingString } from './VibratingString';

const Hint = styled.View`
  flex-grow: 1;
  justify-content: center;
  padding: 8px 16px;
`;

/** No taller than a thumb can strum. */
const Board = styled.View`
  flex: 100;
  max-height: 460px;
`;

const Controls = styled(Row)`
  flex-direction: ${({ theme }) => (theme.leftHanded ? 'row-reverse' : 'row')};
  padding: 28px 8px 8px;
`;

export function SimulationScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { leftHanded } = useTheme();
  const { midi } = usePlayingTuning();
  const [size, onLayout] = useSize();
  const [position, setPosition] = useState(1);
  const [palmMute, setPalmMute] = useState(false);
  const layout = neckLayout(size?.width ?? 0, size?.height ?? 0, position);
  const { gesture, frets, vibrations, mute, liftFrets } = usePlayableNeck(
    layout,
    palmMute,
  );
  const noteNames = frets.map((fret, course) =>
    names.note(spellPlainly(noteAt(midi, { course, fret }))),
  );
  const { firstFret, fretCount } = layout;

  return (
    <GestureHandlerRootView>
      <Hint>
        <Caption $centred maxFontSizeMultiplier={1.3}>
          {t('chords.simulation.hint')}
        </Caption>
        <Caption $centred maxFontSizeMultiplier={1.3}>
          {useTuningCaption()}
        </Caption>
      </Hint>
      <GestureDetector gesture={gesture}>
        <Board
          testID="neck"
          accessible
          role="img"
          aria-label={t('chords.simulation.neck', {
            notes: [...noteNames].reverse().join(', '),
          })}
          onLayout={onLayout}
        >
          {size && (
            <NeckDrawing layout={layout} frets={frets} noteNames={noteNames} />
          )}
          {size &&
            layout.stringY.map((y, string) => (
              <VibratingString
                key={string}
                y={y}
                thick={gaugeOf(midi, string) === 'thick'}
                ref={vibration => {
                  vibrations.current[string] = vibration;
                }}
              />
            ))}
        </Board>
      </GestureDetector>
      <Controls>
        <Button
          iconOnly
          tone="outline"
          icon={leftHanded ? 'chevron-right' : 'chevron-left'}
          label={t('chords.simulation.lower')}
          disabled={firstFret === 1}
          onPress={() => setPosition(firstFret - 1)}
        />
        <Button
          iconOnly
          tone="outline"
          icon={leftHanded ? 'chevron-left' : 'chevron-right'}
          label={t('chords.simulation.higher')}
          disabled={firstFret + fretCount > LAST_FRET}
          onPress={() => setPosition(firstFret + 1)}
        />
        <Button
          iconOnly
          tone="outline"
          icon="eraser"
          label={t('chords.simulation.lift')}
          onPress={liftFrets}
        />
        <Fill />
        <OptionButton
          iconOnly
          role="switch"
          icon="hand-back-right-outline"
          label={t('chords.simulation.palmMute')}
          checked={palmMute}
          onPress={() => setPalmMute(!palmMute)}
        />
        <Button
          iconOnly
          icon="volume-off"
          label={t('chords.simulation.mute')}
          onPress={mute}
        />
      </Controls>
    </GestureHandlerRootView>
  );
}

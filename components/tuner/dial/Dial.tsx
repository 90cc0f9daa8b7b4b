import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useLivePart } from '../../../hooks/services';
import { oneDecimal, signed } from '../../../formatters/numbers';
import type { Readout } from '../../../model/tuner/Needle';
import type { Tone } from '../../../Palettes';
import { Lettering, Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { useSize } from '../../../hooks/useSize';
import { DialFace } from './DialFace';
import { DialNeedle } from './DialNeedle';
import { DIAL_HEIGHT, dialGeometry } from './geometry';
import { HoldMeter } from './HoldMeter';

const TONES = {
  idle: 'dim',
  resting: 'dim',
  live: 'text',
  holding: 'waiting',
  inTune: 'good',
} as const;

const Area = styled.View<{ $compact: boolean }>`
  flex-grow: 1;
  min-height: ${({ $compact }) => ($compact ? 0.85 : 1) * DIAL_HEIGHT}px;
  max-height: ${2 * DIAL_HEIGHT}px;
`;

const Layer = styled.View`
  position: absolute;
`;

interface Props {
  readout: Live<Readout | null>;
  compact?: boolean;
  /** Names the note being read against, or the one to show when idle. */
  nameOf(targetMidi: number | undefined): string;
}

interface FigureProps extends Pick<Props, 'readout'> {
  unit: 'hz' | 'cents';
  size: number;
  tone: Tone;
}

/** The only part that renders with the frames. */
function Figure({ readout, unit, size, tone }: FigureProps): ReactElement {
  const { t } = useTranslation();
  const text = useLivePart(
    readout,
    now => now && (unit === 'hz' ? oneDecimal(now.hz, t) : signed(now.cents)),
  );
  return (
    <>
      <Lettering testID={unit} $size={size} $tone={tone}>
        {text ?? '–'}
      </Lettering>
      <Lettering $size={0.62 * size} $tone="dim">
        {t(`tuner.${unit}`)}
      </Lettering>
    </>
  );
}

export function Dial({
  readout,
  compact = false,
  nameOf,
}: Props): ReactElement {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const state = useLivePart(readout, now => now?.state ?? 'idle');
  const name = nameOf(useLivePart(readout, now => now?.targetMidi));
  if (!size) {
    return <Area $compact={compact} onLayout={onLayout} />;
  }

  const dial = dialGeometry(size);
  const { width, top, scale } = dial;
  const side = width / 4;
  const noteSize = Math.min(64 * scale, (0.84 * width) / name.length);
  const middle = { top: top + 42 * scale, height: 68 * scale };
  const beside = { top: top + 84 * scale, height: 54 * scale, width: side };
  const figure = {
    readout,
    size: Math.min(24 * scale, side / 3.6),
    tone: TONES[state],
  };
  return (
    <Area $compact={compact} onLayout={onLayout}>
      <Layer>
        <DialFace dial={dial} inTune={state === 'inTune'} />
      </Layer>
      <DialNeedle
        readout={readout}
        dial={dial}
        colour={theme[state === 'inTune' ? 'text' : TONES[state]]}
      />
      <Overlay style={{ ...middle, width }}>
        <Lettering
          testID="note"
          $size={noteSize}
          $tone={state === 'inTune' ? 'good' : 'text'}
          style={{ lineHeight: middle.height }}
        >
          {name}
        </Lettering>
      </Overlay>
      <Overlay style={{ ...beside, left: side / 8 }}>
        <Figure unit="hz" {...figure} />
      </Overlay>
      <Overlay style={{ ...beside, right: side / 8 }}>
        <Figure unit="cents" {...figure} />
      </Overlay>
      <Overlay style={{ top: top + 110 * scale, height: 26 * scale, width }}>
        <HoldMeter
          readout={readout}
          inTune={state === 'inTune'}
          scale={scale}
        />
      </Overlay>
    </Area>
  );
}

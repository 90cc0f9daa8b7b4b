import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { oneDecimal, signed } from '../../../formatters/numbers';
import { useLivePart } from '../../../hooks/services';
import { useSetting } from '../../../hooks/store';
import { useNames } from '../../../hooks/useNames';
import { CONCERT_A_HZ } from '../../../model/theory/pitch';
import type { Readout } from '../../../model/tuner/Needle';
import { Lettering, Overlay } from '../../../Primitives';
import type { Live } from '../../../services/Live';
import { Icon } from '../../../widgets/Icon';
import type { Box } from '../box';
import type { DialGeometry } from './geometry';
import { glanceOf } from './glance';

const A4_MIDI = 69;
const LOOKS = {
  idle: { icon: 'microphone-outline', tone: 'dim' },
  low: { icon: 'music-accidental-flat', tone: 'text' },
  high: { icon: 'music-accidental-sharp', tone: 'text' },
  twoStrings: { icon: 'approximately-equal', tone: 'text' },
  centred: { icon: 'target', tone: 'dim' },
  holding: { icon: 'timer-sand', tone: 'waiting' },
  inTune: { icon: 'check-bold', tone: 'good' },
} as const;

interface Props {
  readout: Live<Readout | null>;
  dial: DialGeometry;
  /** The trace has the left corner, so its word goes under the cents. */
  crowded: boolean;
}

/** Phones cut off text that is taller than its box, and their fonts differ. */
function atLeast({ height, ...box }: Box): ViewStyle {
  return { ...box, minHeight: height };
}

/** Bare text: all that renders with the frames. */
function Figure({
  readout,
  of,
}: Pick<Props, 'readout'> & { of(now: Readout): string }): ReactElement {
  return <>{useLivePart(readout, now => (now ? of(now) : '–'))}</>;
}

/** The words and figures round the needle. */
export const Readings = memo(({ readout, dial, crowded }: Props) => {
  const { t } = useTranslation();
  const names = useNames();
  const [a4Hz] = useSetting('a4Hz');
  const glance = useLivePart(readout, glanceOf);
  const resting = useLivePart(readout, now => now?.state === 'resting');
  const far = useLivePart(readout, now => Math.abs(now?.cents ?? 0) >= 99.5);
  const tone = resting ? 'dim' : LOOKS[glance].tone;
  const { scale, left, right } = dial;
  const [large, word, small] = [46 * scale, 8 + 10.5 * scale, 8 + 7 * scale];
  const decimalMark = t('common.decimalMark');
  const corner = { top: 12 * scale - 4, flexDirection: 'row' } as const;

  return (
    <>
      {a4Hz !== CONCERT_A_HZ && (
        <Overlay style={{ ...corner, left: left.left }}>
          <Lettering $size={small} $tone="waiting">
            {t('tuner.reference', { note: names.pitch(A4_MIDI), hz: a4Hz })}
          </Lettering>
        </Overlay>
      )}
      <Overlay style={{ ...corner, right: left.left }}>
        <Lettering testID="hz" $size={small} $tone="dim">
          <Figure
            readout={readout}
            of={now => oneDecimal(now.hz, decimalMark)}
          />
        </Lettering>
        <Lettering $size={small} $tone="dim">
          {` ${t('tuner.hz')}`}
        </Lettering>
      </Overlay>
      {!crowded && (
        <Overlay style={atLeast(left)}>
          <Icon name={LOOKS[glance].icon} tone={tone} size={1.1 * large} />
          <Lettering $size={word} $tone={tone}>
            {t(`tuner.glance.${glance}`)}
          </Lettering>
        </Overlay>
      )}
      <Overlay style={atLeast(right)}>
        <Lettering
          testID="cents"
          $size={far ? 0.75 * large : large}
          $tone={tone}
          style={{ lineHeight: 1.1 * large }}
        >
          <Figure readout={readout} of={now => signed(now.cents)} />
        </Lettering>
        <Lettering $size={word} $tone={crowded ? tone : 'dim'}>
          {t(
            crowded && glance !== 'idle'
              ? `tuner.glance.${glance}`
              : 'tuner.cents',
          )}
        </Lettering>
      </Overlay>
    </>
  );
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { signed } from '../../../formatters/numbers';
import type { Turn } from '../../../model/tuner/advice';
import type { Tone } from '../../../Palettes';
import { Lettering } from '../../../Primitives';
import { Icon } from '../../../widgets/Icon';
import { Touchable } from '../../../widgets/Touchable';
import { SHAFT_LENGTH, type HeadstockGeometry } from './geometry';
import { TurnArrow } from './TurnArrow';

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center', gap: 4 },
  onRight: { flexDirection: 'row' },
  onLeft: { flexDirection: 'row-reverse' },
  aside: { alignItems: 'center' },
  knob: { justifyContent: 'center', borderRadius: 40, borderWidth: 2 },
  tick: { position: 'absolute', padding: 1, borderRadius: 40, borderWidth: 2 },
});

interface Props {
  head: HeadstockGeometry;
  string: number;
  note: string;
  selected: boolean;
  tuned: boolean;
  /** It was found out, or may be the string that was. */
  suspect: boolean;
  lastCents: number | null;
  turn?: Turn;
  onPress(string: number): void;
}

function toneOf({ tuned, suspect }: Props): Tone {
  if (suspect) {
    return 'waiting';
  }
  return tuned ? 'good' : 'outline';
}

export const Peg = memo((props: Props) => {
  const { head, string, note, selected, tuned, suspect, lastCents, turn } =
    props;
  const { t } = useTranslation();
  const theme = useTheme();
  const { scale, rowHeight, width } = head;
  const { side, y, edge, knob } = head.pegs[string];
  const inner = width / 2 + edge + SHAFT_LENGTH;
  const [inward, outward] = side > 0 ? ['left', 'right'] : ['right', 'left'];
  const cents = lastCents === null ? undefined : signed(lastCents);
  const tickedName = suspect ? 'tuner.pegMarked' : 'tuner.pegTuned';

  return (
    <Touchable
      style={[
        styles.place,
        side > 0 ? styles.onRight : styles.onLeft,
        {
          top: y - rowHeight / 2,
          height: rowHeight,
          width: width - inner,
          [inward]: inner,
        },
      ]}
      aria-label={t(tuned ? tickedName : 'tuner.peg', {
        string: string + 1,
        note,
      })}
      accessibilityHint={cents && t('tuner.pegCents', { cents })}
      // Phones read the first; the web allows a button only the second.
      accessibilityState={{ selected }}
      aria-current={selected}
      onPress={() => props.onPress(string)}
    >
      <View
        style={[
          styles.knob,
          {
            width: knob.width,
            height: knob.height,
            borderColor: theme[selected ? 'accent' : toneOf(props)],
            backgroundColor: selected ? theme.accent : theme.page,
          },
        ]}
      >
        <Lettering
          $size={(27 - 2.5 * note.length) * scale}
          $tone={selected ? 'page' : 'text'}
        >
          {note}
        </Lettering>
        {tuned && (
          <View
            style={[
              styles.tick,
              {
                top: -8 * scale,
                [outward]: -12 * scale,
                borderColor: theme.page,
                backgroundColor: theme.good,
              },
            ]}
          >
            <Icon name="check-bold" tone="page" size={15 * scale} />
          </View>
        )}
      </View>
      <View style={[styles.aside, { minWidth: 46 * scale }]}>
        {turn && <TurnArrow turn={turn} scale={scale} />}
        {!turn && suspect && (
          <Icon name="alert" tone="waiting" size={(cents ? 22 : 28) * scale} />
        )}
        {!turn && cents && (
          <Lettering $size={18 * scale} $tone={suspect ? 'waiting' : 'dim'}>
            {cents}
          </Lettering>
        )}
      </View>
    </Touchable>
  );
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { signed } from '../../../formatters/numbers';
import { IN_TUNE_CENTS } from '../../../model/tuner/SettleTimer';
import { verdictOf, type StrumVerdict } from '../../../model/tuner/strum';
import { Lettering, Overlay } from '../../../Primitives';
import { DrawingLabel } from '../../../widgets/DrawingLabel';
import { Icon } from '../../../widgets/Icon';
import { boxAround } from '../box';
import { placeOf } from '../centsScale';

const TONES = {
  pending: 'dim',
  unheard: 'dim',
  fine: 'good',
  close: 'text',
  off: 'waiting',
} as const;
/** In a narrower column, "not heard" runs upward. */
const NARROW = 50;
const UPWARD = { transform: [{ rotate: '-90deg' }] };

interface Props {
  name: string;
  /** Lowest first. */
  cents: number[];
  verdict: StrumVerdict | 'pending';
  measures: {
    width: number;
    height: number;
    reach: number;
    lettering: number;
    nameSize: number;
  };
}

/** One note, with a mark for each of its strings that could be told apart. */
export function StrumColumn({
  name,
  cents,
  verdict,
  measures: { width, height, reach, lettering, nameSize },
}: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const tone = TONES[verdict];
  const [x, middle] = [width / 2, height / 2];
  const inset = 0.07 * width;
  const thickness = 3 + reach / 12;
  const yOf = (value: number): number => middle - reach * placeOf(value);
  const furthest = [
    ...cents.slice(0, 1).filter(value => value < -IN_TUNE_CENTS),
    ...cents.slice(-1).filter(value => value > IN_TUNE_CENTS),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`tuner.strum.${verdict}`, {
        note: name,
        cents: cents.map(signed).join(', '),
      })}
    >
      <Svg width={width} height={height} fill="none" strokeWidth={2}>
        <Rect
          x={inset}
          y={1}
          width={width - 2 * inset}
          height={height - 2}
          rx={4}
          stroke={
            theme[verdict === 'off' || verdict === 'fine' ? tone : 'outline']
          }
          strokeDasharray={verdict === 'unheard' ? [5, 5] : undefined}
        />
        {furthest.map(value => (
          <Path
            key={value}
            d={`M${x} ${middle}V${yOf(value)}`}
            stroke={theme[TONES[verdictOf([value])]]}
          />
        ))}
        {cents.map((value, i) => (
          <Path
            key={i}
            testID="strum-mark"
            d={`M${0.26 * width} ${yOf(value)}H${0.74 * width}`}
            stroke={theme[TONES[verdictOf([value])]]}
            strokeWidth={thickness}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {furthest.map(value => (
        <DrawingLabel
          key={value}
          at={[
            x,
            yOf(value) - Math.sign(value) * (0.55 * lettering + thickness / 2),
          ]}
          size={0.9 * lettering}
          tone={TONES[verdictOf([value])]}
          text={signed(value)}
        />
      ))}
      {verdict === 'fine' && (
        <Overlay style={boxAround([x, 0.7 * lettering], width)}>
          <Icon name="check-bold" tone="good" size={lettering} />
        </Overlay>
      )}
      {verdict === 'unheard' && (
        <Overlay
          style={
            width < NARROW
              ? [boxAround([x, middle], height, width), UPWARD]
              : boxAround([x, middle], width - 2 * inset, height)
          }
        >
          <Lettering $size={Math.max(14, 0.6 * lettering)} $tone="dim">
            {t('tuner.strum.notHeard')}
          </Lettering>
        </Overlay>
      )}
      <Lettering
        $size={nameSize}
        $tone={verdict === 'fine' ? 'text' : tone}
        style={{ lineHeight: 1.5 * lettering }}
      >
        {name}
      </Lettering>
    </View>
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import {
  chordName,
  headingOf,
  type ChordNames,
} from '../../../formatters/songs';
import { markOfBeats } from '../../../model/chart/barLength';
import {
  holdsBar,
  sharesOf,
  type BarRun,
  type ChartRow,
} from '../../../model/songs/rows';
import type { Song } from '../../../model/songs/song';
import { BEATS } from '../../../model/theory/meter';
import { Heading } from '../../../Primitives';
import { Touchable } from '../../../widgets/Touchable';
import {
  BAR_PADDING,
  BARLINE,
  chordGap,
  CORNER_GAP,
  cornerSize,
  cueSize,
  LOOP_LINE,
  ROW_GAP,
} from './measure';

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 4 },
  bars: { flexDirection: 'row', paddingBottom: ROW_GAP },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    paddingHorizontal: BAR_PADDING,
    borderLeftWidth: BARLINE,
  },
  looped: { borderBottomWidth: LOOP_LINE },
  chord: { fontWeight: '500', fontVariant: ['lining-nums'] },
  cue: { width: '100%' },
  corner: {
    position: 'absolute',
    top: 1,
    fontVariant: ['lining-nums'],
    pointerEvents: 'none',
  },
  number: { left: BAR_PADDING + BARLINE },
  meter: { right: BAR_PADDING, fontWeight: '700' },
  passage: { paddingBottom: ROW_GAP },
});

export interface ChartLook {
  song: Song;
  chordNames: ChordNames;
  typeSize: number;
  /** Without it, the bars are only read. */
  onBar?(bar: number): void;
}

interface BarProps extends ChartLook {
  index: number;
  /** "Bar", for a screen reader. */
  noun: string;
  width: number;
  current: boolean;
  looped: boolean;
}

const BarCell = memo(
  ({
    song,
    chordNames,
    typeSize,
    onBar,
    index,
    noun,
    width,
    current,
    looped,
  }: BarProps) => {
    const theme = useTheme();
    const bar = song.bars[index];
    const shares = sharesOf(bar);
    const names = shares.map(({ symbol }) => chordName(symbol, chordNames));
    const meter =
      bar.beats !== BEATS[song.meter] && markOfBeats(bar.beats, song.meter);
    const color = current ? theme.page : theme.text;
    const Cell = onBar ? Touchable : View;
    return (
      <Cell
        testID="bar"
        {...(onBar && {
          'aria-label': [`${noun} ${index + 1}`, meter, ...names, bar.words]
            .filter(Boolean)
            .join(', '),
          'aria-current': current,
          onPress: () => onBar(index),
        })}
        style={[
          styles.bar,
          looped && styles.looped,
          {
            width,
            columnGap: chordGap(typeSize),
            paddingTop: cornerSize(typeSize) + CORNER_GAP,
            paddingBottom: 0.2 * typeSize + (looped ? 0 : LOOP_LINE),
            backgroundColor: current ? theme.accent : theme.panel,
            borderColor: looped ? theme.accent : theme.outline,
          },
        ]}
      >
        {shares.map(({ share }, i) => (
          <Text
            key={i}
            allowFontScaling={false}
            style={[
              styles.chord,
              { flexGrow: share, fontSize: typeSize, color },
            ]}
          >
            {names[i]}
          </Text>
        ))}
        {bar.words && (
          <Text
            maxFontSizeMultiplier={1.3}
            style={[
              styles.cue,
              {
                fontSize: cueSize(typeSize),
                color: current ? theme.page : theme.dim,
              },
            ]}
          >
            {bar.words}
          </Text>
        )}
        {meter && (
          <Text
            allowFontScaling={false}
            style={[
              styles.corner,
              styles.meter,
              {
                fontSize: cornerSize(typeSize),
                color: current ? theme.page : theme.accent,
              },
            ]}
          >
            {meter}
          </Text>
        )}
      </Cell>
    );
  },
);

interface Props extends ChartLook {
  row: ChartRow;
  currentBar?: number | null;
  looped?: BarRun | null;
}

/** A row of bars or a line of words, under its section's name if it starts one. */
export const ChartLine = memo(({ row, currentBar, looped, ...look }: Props) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { song, typeSize } = look;
  const heading =
    'from' in row ? headingOf(song.bars[row.from], t) : row.heading;
  const noun = t('songs.bar');
  return (
    <>
      {heading && (
        <Heading role="heading" style={styles.heading}>
          {heading}
        </Heading>
      )}
      {'from' in row ? (
        <View style={styles.bars}>
          {row.widths.map((width, i) => (
            <BarCell
              key={i}
              {...look}
              index={row.from + i}
              noun={noun}
              width={width}
              current={row.from + i === currentBar}
              looped={Boolean(looped && holdsBar(looped, row.from + i))}
            />
          ))}
          <Text
            aria-hidden
            allowFontScaling={false}
            style={[
              styles.corner,
              styles.number,
              {
                fontSize: cornerSize(typeSize),
                color: row.from === currentBar ? theme.page : theme.dim,
              },
            ]}
          >
            {row.from + 1}
          </Text>
        </View>
      ) : (
        row.words !== '' && (
          <Text
            style={[
              styles.passage,
              { fontSize: cueSize(typeSize) + 1, color: theme.text },
            ]}
          >
            {row.words}
          </Text>
        )
      )}
    </>
  );
});

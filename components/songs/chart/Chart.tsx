import {
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useHandler } from '../../../hooks/useLatest';
import type { PlayAlong } from '../../../hooks/usePlayAlong';
import { useCue } from '../../../hooks/usePlayback';
import { COUNT_IN } from '../../../model/playback/performance';
import { rowHoldsBar, type BarRun } from '../../../model/songs/rows';
import { CONTENT_WIDTH } from '../../../Primitives';
import { Scrolling } from '../../../widgets/Scrolling';
import { ChartLine, type ChartLook } from './ChartLine';
import { leastHeight, rowsCovering, rowsOf } from './measure';

const MARGIN = 8;
const styles = StyleSheet.create({
  rows: { paddingHorizontal: MARGIN, paddingVertical: 4 },
});

interface Props extends ChartLook, Pick<PlayAlong, 'playing' | 'place'> {
  looped: BarRun | null;
  /** About how much of the window's height the rest of the screen takes. */
  surround: number;
  above?: ReactElement;
  below?: ReactElement;
}

/** Notes its view in `lines`, so that the chart can scroll to it. */
const PlacedLine = memo(
  ({
    index,
    lines,
    ...line
  }: ComponentProps<typeof ChartLine> & {
    index: number;
    lines: Map<number, View | null>;
  }) => (
    <View
      collapsable={false}
      ref={view => {
        lines.set(index, view);
      }}
    >
      <ChartLine {...line} />
    </View>
  ),
);

/** Draws the rows in view, and more as the player scrolls or the song moves on. */
export const Chart = memo(
  ({ playing, place, surround, above, below, ...look }: Props) => {
    const { song, onBar, looped } = look;
    const chordNames = useDeferredValue(look.chordNames);
    const typeSize = useDeferredValue(look.typeSize);
    const animated = !useReducedMotion();
    const window = useWindowDimensions();
    // Guessed from the window, which saves waiting for a layout.
    const [width, setWidth] = useState(Math.min(window.width, CONTENT_WIDTH));
    const view = useRef({ top: 0, height: window.height - surround });
    const rows = useMemo(
      () => rowsOf(song, chordNames, Math.floor(width) - 2 * MARGIN, typeSize),
      [song, chordNames, width, typeSize],
    );
    const [depth, setDepth] = useState(view.current.height);
    const sounding = useCue(playing, 'bar');
    const followed =
      sounding === null || sounding === COUNT_IN ? null : sounding;
    const rowOf = (bar: number): number =>
      rows.findIndex(row => rowHoldsBar(row, bar));
    const covering = rowsCovering(song, rows, typeSize, depth);
    const drawn = Math.max(covering, rowOf(followed ?? place?.bar ?? 0) + 2);

    function reach(bottom: number): void {
      if (rowsCovering(song, rows, typeSize, bottom) > covering) {
        setDepth(bottom);
      }
    }

    const scroll = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const [lines] = useState(() => new Map<number, View | null>());
    /** Turns the page when the bar's row, or the one after it, is not wholly in view. */
    const reveal = useHandler((bar: number) =>
      lines
        .get(rowOf(bar))
        ?.measureLayout(content.current!, (_, y, __, height) => {
          const { top, height: room } = view.current;
          if (y < top || y + 2 * height > top + room) {
            scroll.current?.scrollTo({ y: bar === 0 ? 0 : y, animated });
          }
        }),
    );
    useEffect(() => {
      if (place) {
        reveal(place.bar);
      }
    }, [place, reveal]);
    useEffect(() => {
      if (followed !== null) {
        reveal(followed);
      }
    }, [followed, reveal]);

    return (
      <Scrolling
        ref={scroll}
        long={drawn < rows.length}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0) {
            view.current.height = layout.height;
            setWidth(layout.width);
            reach(view.current.top + layout.height);
          }
        }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          view.current.top = contentOffset.y;
          reach(contentOffset.y + 3 * view.current.height);
        }}
      >
        <View ref={content} collapsable={false} style={styles.rows}>
          {above}
          {rows.slice(0, drawn).map((row, index) => (
            <PlacedLine
              key={index}
              {...{
                index,
                lines,
                row,
                song,
                chordNames,
                typeSize,
                looped,
                onBar,
              }}
              currentBar={
                followed !== null && rowHoldsBar(row, followed)
                  ? followed
                  : null
              }
            />
          ))}
          {drawn >= rows.length ? (
            below
          ) : (
            <View
              style={{ height: leastHeight(song, rows.slice(drawn), typeSize) }}
            />
          )}
        </View>
      </Scrolling>
    );
  },
);

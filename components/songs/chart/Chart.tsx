import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  type ComponentProps,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useLivePart, useService } from '../../../hooks/services';
import { useHandler } from '../../../hooks/useLatest';
import type { PlayAlong } from '../../../hooks/usePlayAlong';
import { useCue } from '../../../hooks/usePlayback';
import { useSize } from '../../../hooks/useSize';
import { COUNT_IN } from '../../../model/playback/performance';
import {
  rowHoldsBar,
  type BarRun,
  type ChartRow,
} from '../../../model/songs/rows';
import { CONTENT_WIDTH, Fill } from '../../../Primitives';
import { Scheduler } from '../../../services/sound/Scheduler';
import { List } from '../../../widgets/List';
import { ChartLine, type ChartLook } from './ChartLine';
import { rowsOf } from './measure';

const MARGIN = 8;
const styles = StyleSheet.create({
  rows: { paddingHorizontal: MARGIN, paddingVertical: 4 },
});

interface Props extends ChartLook, Pick<PlayAlong, 'playing' | 'place'> {
  looped: BarRun | null;
  above?: ReactElement;
  below?: ReactElement;
}

/** Each row watches the music itself, so a new bar redraws two rows at most. */
function PlayedLine({
  playing,
  ...line
}: ComponentProps<typeof ChartLine> & { playing: boolean }): ReactElement {
  const currentBar = useLivePart(useService(Scheduler).cue, cue =>
    playing && cue && rowHoldsBar(line.row, cue.bar) ? cue.bar : null,
  );
  return <ChartLine {...line} currentBar={currentBar} />;
}

/** Turns the page when the row being played, or the one after it, is not wholly in view. */
function PageTurner({
  list,
  rows,
  playing,
  place,
}: Pick<Props, 'playing' | 'place'> & {
  list: RefObject<FlashListRef<ChartRow> | null>;
  rows: ChartRow[];
}): null {
  const animated = !useReducedMotion();
  const sounding = useCue(playing, 'bar');
  const reveal = useHandler((bar: number) => {
    const index = rows.findIndex(row => rowHoldsBar(row, bar));
    const shown = list.current?.computeVisibleIndices();
    if (
      shown &&
      index >= 0 &&
      (index <= shown.startIndex || index + 1 >= shown.endIndex)
    ) {
      list.current?.scrollToIndex({ index, animated });
    }
  });
  useEffect(() => {
    if (place) {
      reveal(place.bar);
    }
  }, [place, reveal]);
  useEffect(() => {
    if (sounding !== null && sounding !== COUNT_IN) {
      reveal(sounding);
    }
  }, [sounding, reveal]);
  return null;
}

const Rows = memo(
  ({ width, place, above, below, ...line }: Props & { width: number }) => {
    const { song, chordNames, typeSize, playing } = line;
    const list = useRef<FlashListRef<ChartRow>>(null);
    const rows = useMemo(
      () => rowsOf(song, chordNames, width, typeSize),
      [song, chordNames, width, typeSize],
    );
    return (
      <>
        <List
          ref={list}
          data={rows}
          renderItem={({ item }) => <PlayedLine {...line} row={item} />}
          drawDistance={60}
          contentContainerStyle={styles.rows}
          ListHeaderComponent={above}
          ListFooterComponent={below}
        />
        <PageTurner list={list} rows={rows} playing={playing} place={place} />
      </>
    );
  },
);

export function Chart(props: Props): ReactElement {
  const [size, onLayout] = useSize();
  // On a phone the window's width is right, which saves waiting for a layout.
  const likelyWidth = Math.min(useWindowDimensions().width, CONTENT_WIDTH);
  return (
    <Fill onLayout={onLayout}>
      <Rows
        {...props}
        width={Math.floor(size?.width ?? likelyWidth) - 2 * MARGIN}
      />
    </Fill>
  );
}

import { NavigationContext } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useMoreBelow } from '../hooks/useMoreBelow';
import { Fill } from '../Primitives';
import { MoreBelow } from './Scrolling';

const ROWS_MAY_SHIFT = { disabled: true };
/** Left alone, it fills the screen two rows at a time, with a layout after each pair. */
const SCREENFUL = { initialDrawBatchSize: 12 };

const LEAST_ROW_HEIGHT = 64;
/** In points. Until the first scroll, only the rows in view are drawn. */
const DRAWN_AHEAD = 250;

/** Evaluates the library ahead of the first list. */
export const loadList = (): unknown => FlashList;

interface Props<Item> extends FlashListProps<Item> {
  /** What the rows answer, such as a search. The list returns to its top when this changes. */
  subject?: unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/**
 * FlashList lays out new data while it renders, so a render that React abandons leaves it
 * with rows that its data lacks. Here it only ever gets props that React has committed.
 */
export function List<Item>(props: Props<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = props.ref ?? ownRef;
  const [committed, commit] = useState(props);
  const navigation = use(NavigationContext);
  useLayoutEffect(() => {
    // A covered list catches up when it is shown.
    if (navigation?.isFocused() === false) {
      return navigation.addListener('focus', () => commit(props));
    }
    commit(props);
  }, [navigation, props]);

  const answered = useRef(props.subject);
  useLayoutEffect(() => {
    if (answered.current !== committed.subject) {
      answered.current = committed.subject;
      list.current?.scrollToTop({ animated: false });
    }
  }, [committed.subject, list]);

  const rowCount = (props.data?.length ?? 0) / (props.numColumns ?? 1);
  const { more, scrolled, watchers } = useMoreBelow(
    props,
    rowCount * LEAST_ROW_HEIGHT > useWindowDimensions().height,
  );
  const rows = useMemo(
    () => (
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={ROWS_MAY_SHIFT}
        overrideProps={SCREENFUL}
        drawDistance={scrolled ? DRAWN_AHEAD : 0}
        {...committed}
        {...watchers}
      />
    ),
    [committed, scrolled, watchers, list],
  );
  return props.horizontal ? (
    rows
  ) : (
    <Fill>
      {rows}
      {more && <MoreBelow />}
    </Fill>
  );
}

import {
  createContext,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import styled from 'styled-components/native';
import { SLACK, useMoreBelow } from '../hooks/useMoreBelow';
import { Fill, Overlay } from '../Primitives';
import { Icon } from './Icon';

/** Whether the page has ever been scrolled. */
export const ScrolledContext = createContext(false);

const Tab = styled(Overlay)`
  bottom: 0;
  align-self: center;
  width: 48px;
  height: 18px;
  border: 1px solid ${({ theme }) => theme.outline};
  border-bottom-width: 0;
  border-top-left-radius: 4px;
  border-top-right-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

/** Marks the lower edge of something that scrolls further. */
export function MoreBelow(): ReactElement {
  return (
    <Tab>
      <Icon name="chevron-down" size={16} />
    </Tab>
  );
}

/** Fills its space with a scroll view that shows when there is more. */
export function Scrolling({
  long = false,
  ref,
  ...props
}: ScrollViewProps & {
  /** Known to scroll, so it is marked from the start. */
  long?: boolean;
  ref?: Ref<ScrollView>;
}): ReactElement {
  const scroll = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroll.current!, []);
  // Measured at once, so that the mark is painted with the page.
  const [overflows, setOverflows] = useState(long);
  useLayoutEffect(() => {
    const view = !long && scroll.current?.getNativeScrollRef();
    if (view) {
      setOverflows(view.scrollHeight - view.clientHeight > SLACK);
    }
  }, [long]);
  const { more, scrolled, watchers } = useMoreBelow(props, overflows);
  return (
    <Fill>
      <ScrolledContext value={scrolled}>
        <ScrollView
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          {...props}
          {...watchers}
        />
      </ScrolledContext>
      {more && <MoreBelow />}
    </Fill>
  );
}

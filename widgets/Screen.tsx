import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Column, Group } from '../Primitives';
import { BarsHeightContext } from './BelowFold';
import { Scrolling } from './Scrolling';

const BARS_HEIGHT = { plain: 96, withFoot: 165 };

export const Foot = styled(Group)`
  padding: 8px 16px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.divider};
`;

const styles = StyleSheet.create({
  padded: { flexGrow: 1, padding: 16, gap: 16 },
  flush: { flexGrow: 1 },
});

interface Props {
  /** For full-width rows. */
  flush?: boolean;
  /** Stays in view under the scrolling part. */
  foot?: ReactNode;
  /** Known to scroll, though it draws its content only once it has a size. */
  long?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  flush,
  foot,
  long,
  scrollRef,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Column>
      <Scrolling
        ref={scrollRef}
        long={long}
        contentContainerStyle={flush ? styles.flush : styles.padded}
      >
        <BarsHeightContext value={BARS_HEIGHT[foot ? 'withFoot' : 'plain']}>
          {children}
        </BarsHeightContext>
      </Scrolling>
      {foot && <Foot>{foot}</Foot>}
    </Column>
  );
}

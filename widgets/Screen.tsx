import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Column, Group } from '../Primitives';
import { Scrolling } from './Scrolling';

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
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  flush,
  foot,
  scrollRef,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Column>
      <Scrolling
        ref={scrollRef}
        contentContainerStyle={flush ? styles.flush : styles.padded}
      >
        {children}
      </Scrolling>
      {foot && <Foot>{foot}</Foot>}
    </Column>
  );
}

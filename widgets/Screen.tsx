import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Column, Group } from '../Primitives';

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
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={flush ? styles.flush : styles.padded}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {foot && <Foot>{foot}</Foot>}
    </Column>
  );
}

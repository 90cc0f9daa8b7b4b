import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Caption, Strong, Wrap } from '../Primitives';

const Fact = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

export function Facts({
  facts,
}: {
  facts: [label: string, value: string][];
}): ReactElement {
  return (
    <Wrap>
      {facts.map(([label, value]) => (
        <Fact key={label} accessible>
          <Caption $centred>{label}</Caption>
          <Strong $centred>{value}</Strong>
        </Fact>
      ))}
    </Wrap>
  );
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';

const Track = styled.View`
  height: 20px;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.outline};
  border-radius: 4px;
`;

const Filled = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.accent};
`;

/** Decoration for a figure that is also written out. `share` runs from 0 to 1. */
export function ProgressBar({ share }: { share: number }): ReactElement {
  return (
    <Track>
      <Filled style={{ width: `${Math.round(100 * share)}%` }} />
    </Track>
  );
}

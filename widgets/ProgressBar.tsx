import type { ReactElement } from 'react';
import styled from 'styled-components/native';

/** Half-clear, so that it shows on the page and on a panel alike. */
const Track = styled.View`
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.outline}66;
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

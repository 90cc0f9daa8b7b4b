import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Body, Centred } from '../../Primitives';
import { Icon } from '../../widgets/Icon';

const Space = styled(Centred)`
  flex-grow: 1;
  justify-content: center;
`;

/** Stands where the answers would be, when the instrument gives them. */
export function ListeningSign({ text }: { text: string }): ReactElement {
  return (
    <Space>
      <Icon name="microphone" tone="accent" size={96} />
      <Body $centred $tone="dim">
        {text}
      </Body>
    </Space>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Headline, Row } from '../../Primitives';
import { Icon, type IconName } from '../../widgets/Icon';

const Block = styled.View`
  gap: 16px;
  padding: 16px 16px 24px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.divider};
`;

export function Section({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  return (
    <Block>
      <Row>
        <Icon name={icon} tone="accent" />
        <Headline role="heading" aria-level={2}>
          {title}
        </Headline>
      </Row>
      {children}
    </Block>
  );
}

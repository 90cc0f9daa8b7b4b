import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Caption, Centred, Strong } from '../Primitives';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Chakana } from './Motif';

const Middle = styled(Centred)`
  padding: 32px 16px;
  gap: 16px;
`;

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  detail,
  action,
}: Props): ReactElement {
  return (
    <Middle>
      <Chakana size={108}>
        <Icon name={icon} tone="accent" size={48} />
      </Chakana>
      <Strong $centred>{title}</Strong>
      <Caption $centred>{detail}</Caption>
      {action && <Button {...action} />}
    </Middle>
  );
}

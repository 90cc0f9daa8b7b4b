import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Body, Caption, Fill, TOUCH_SIZE } from '../Primitives';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${TOUCH_SIZE}px;
`;

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({
  label,
  detail,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Line role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Fill>
        <Body>{label}</Body>
        {detail && <Caption>{detail}</Caption>}
      </Fill>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        tone={value ? 'accent' : 'dim'}
        size={52}
      />
    </Line>
  );
}

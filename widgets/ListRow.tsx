import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../Palettes';
import { Caption, Fill, Strong } from '../Primitives';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const Line = styled.View<{ $highlighted: boolean }>`
  flex-direction: row;
  align-items: center;
  padding-right: 8px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.divider};
  background-color: ${({ theme, $highlighted }) => ($highlighted ? theme.panel : theme.page)};
`;

const Main = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 16px;
  min-height: 64px;
  padding: 8px 8px 8px 16px;
`;

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  details?: (string | undefined)[];
  icon?: IconName;
  iconTone?: Tone;
  highlighted?: boolean;
  /** A button of its own at the row's end. */
  action?: ReactNode;
}

export function ListRow({
  title,
  details = [],
  icon,
  iconTone = 'accent',
  highlighted = false,
  action,
  ...props
}: Props): ReactElement {
  return (
    <Line $highlighted={highlighted}>
      <Main {...props}>
        {icon && <Icon name={icon} tone={iconTone} />}
        <Fill>
          <Strong>{title}</Strong>
          {details.map((detail, i) =>
            detail ? <Caption key={i}>{detail}</Caption> : null,
          )}
        </Fill>
      </Main>
      {action}
    </Line>
  );
}

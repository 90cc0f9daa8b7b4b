import styled from 'styled-components/native';
import { Touchable } from './Touchable';

export const Card = styled(Touchable)`
  gap: 8px;
  padding: 16px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

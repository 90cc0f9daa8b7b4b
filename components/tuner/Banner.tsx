import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppDispatch } from '../../hooks/store';
import { Caption, Fill, Row, Strong } from '../../Primitives';
import { resetTicks } from '../../slices/tuning';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';

/** Tall enough for any advice, so the headstock never moves under the player's finger. */
export const Line = styled(Row)`
  min-height: 68px;
  margin: 0 8px;
`;

export const Answer = styled(Button).attrs({ compact: true })`
  min-width: 64px;
  max-width: 96px;
`;

const Frame = styled(Line)`
  padding: 4px 8px;
  border: 1px solid ${({ theme }) => theme.good};
  border-radius: 4px;
`;

interface Props {
  detail?: string;
  warning: boolean;
}

export function Banner({ detail, warning }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Frame>
      <Icon name="check-all" tone="good" />
      <Fill>
        <Strong>{t('tuner.allInTune')}</Strong>
        {detail && (
          <Caption $tone={warning ? 'waiting' : 'dim'}>{detail}</Caption>
        )}
      </Fill>
      <Answer
        label={t('tuner.secondPass')}
        onPress={() => dispatch(resetTicks())}
      />
    </Frame>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Row, Strong } from '../Primitives';
import { Announcement } from './Announcement';
import { Icon } from './Icon';

/** Room for a verdict, so that a neck above keeps its size when one comes. */
export const VerdictSpace = styled.View`
  justify-content: center;
  min-height: 64px;
`;

export function Verdict({
  right,
  detail,
}: {
  right: boolean;
  detail: string;
}): ReactElement {
  const { t } = useTranslation();
  const title = t(right ? 'common.correct' : 'common.notQuite');
  const tone = right ? 'good' : 'bad';
  return (
    <Announcement text={`${title}. ${detail}`}>
      <Row>
        <Icon
          name={right ? 'check-circle' : 'alert-circle-outline'}
          tone={tone}
          size={22}
        />
        <Strong $tone={tone}>{title}</Strong>
      </Row>
      <Caption $tone="text">{detail}</Caption>
    </Announcement>
  );
}

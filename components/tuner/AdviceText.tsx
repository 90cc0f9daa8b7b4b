import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Wording } from '../../formatters/tunerWords';
import { Caption, Strong } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';

const Spoken = styled(Announcement)`
  flex: 1;
`;

interface Props {
  wording: Wording;
  tone?: 'dim' | 'waiting' | 'bad';
}

export function AdviceText({
  wording: [headline, detail],
  tone = 'dim',
}: Props): ReactElement {
  return (
    <Spoken testID="advice" text={`${headline}. ${detail ?? ''}`}>
      <Strong $centred>{headline}</Strong>
      {detail && (
        <Caption $centred $tone={tone}>
          {detail}
        </Caption>
      )}
    </Spoken>
  );
}

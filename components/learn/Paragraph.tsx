import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useLanguage, useNames } from '../../hooks/useNames';
import type { Localised } from '../../model/language';
import { Body } from '../../Primitives';

const Prose = styled(Body)`
  line-height: 28px;
`;

const Name = styled.Text`
  font-weight: 700;
`;

/** Notes and chords are bold, since "A", "La" and "Si" are also words. */
export function Paragraph({ text }: { text: Localised }): ReactElement {
  const language = useLanguage();
  const names = useNames();
  return (
    <Prose>
      {text[language]
        .split(/(\{.+?\})/)
        .map((part, i) =>
          i % 2 ? <Name key={i}>{names.prose(part)}</Name> : part,
        )}
    </Prose>
  );
}

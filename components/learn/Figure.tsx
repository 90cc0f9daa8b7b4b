import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { DRAWINGS } from '../../content/drawings';
import { useLanguage } from '../../hooks/useNames';
import { Caption, Centred } from '../../Primitives';
import { LineArt } from './LineArt';

const WIDEST = 400;

/** A label's box is wider than its words, and must not widen the page. */
const Frame = styled(Centred)`
  overflow: hidden;
`;

export function Figure({
  name,
  width,
}: {
  name: string;
  width: number;
}): ReactElement {
  const language = useLanguage();
  const drawing = DRAWINGS[name];
  const caption = drawing.caption?.[language];
  const labels = drawing.labels.map(({ text }) => text[language]).join(', ');
  return (
    <Frame accessible role="img" aria-label={`${caption} ${labels}`.trim()}>
      <LineArt drawing={drawing} width={Math.min(width, WIDEST)} />
      <Caption $centred>{caption}</Caption>
    </Frame>
  );
}

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type { Wording } from '../../formatters/tunerWords';
import type { Tone } from '../../Palettes';
import { CONTENT_WIDTH, Caption, Strong } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';

export const LINE_HEIGHT = 68;
const LINE_MARGINS = 16;
const TEXT_HEIGHT = LINE_HEIGHT - 6;
/** Of the headline and the detail, largest first. */
const SIZES = [
  [24, 16],
  [20, 16],
  [18, 15],
  [16, 14],
];
const LEADING = 1.13;
/** A letter's mean width in the system fonts, with something for the ragged ends of lines. */
const LETTER_WIDTH = 0.5;

const Spoken = styled(Announcement)`
  flex: 1;
`;

function heightOf(text: string, size: number, width: number): number {
  return (
    LEADING * size * Math.ceil((LETTER_WIDTH * size * text.length) / width)
  );
}

interface Props {
  wording: Wording;
  /** The width that other things take in the line. */
  beside?: number;
}

/** In the largest type that keeps to the line's height, so that the dial and the pegs stay where they are. */
export function FittedWords({
  wording: [headline, detail = ''],
  beside = 0,
  tones,
}: Props & { tones: [Tone, Tone] }): ReactElement {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) - LINE_MARGINS - beside;
  const sizes = SIZES.find(
    ([large, small]) =>
      heightOf(headline, fontScale * large, room) +
        heightOf(detail, fontScale * small, room) <=
      TEXT_HEIGHT,
  );
  const [headlineType, detailType] = (sizes ?? SIZES[SIZES.length - 1]).map(
    fontSize => ({ fontSize, lineHeight: LEADING * fontSize }),
  );
  return (
    <>
      <Strong $centred $tone={tones[0]} style={headlineType}>
        {headline}
      </Strong>
      {detail !== '' && (
        <Caption $centred $tone={tones[1]} style={detailType}>
          {detail}
        </Caption>
      )}
    </>
  );
}

export function AdviceText({
  tone = 'dim',
  ...props
}: Props & { tone?: 'dim' | 'waiting' | 'bad' }): ReactElement {
  const [headline, detail = ''] = props.wording;
  return (
    <Spoken testID="advice" text={`${headline}. ${detail}`}>
      <FittedWords {...props} tones={['text', tone]} />
    </Spoken>
  );
}
